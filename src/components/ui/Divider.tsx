import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

/** The line between two rows of a list card. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.card, backgroundColor: colors.border },
}));
