import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { AxisLabel } from './AxisLabel';

/** Says what a chart with one point needs, at the top of the plot. */
export function SingleReadingHint(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <AxisLabel color="onSurface">Weigh in again to start your line</AxisLabel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    top: 16,
    left: 0,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
