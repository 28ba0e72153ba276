import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

interface CardProps extends ViewProps {
  /** `main` is a screen's leading card. `list` has no padding and clips its rows. */
  variant?: 'regular' | 'main' | 'list';
}

export function Card({ variant = 'regular', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, boxShadow: SHADOWS.card },
  regular: { padding: SPACING.card },
  main: { padding: SPACING.mainCard, borderRadius: RADII.mainCard },
  list: { overflow: 'hidden' },
}));
