import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  calculateBudget,
  calculateDayProgress,
  calculateProjectedNutrients,
  type DaySummary,
} from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme/useTheme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const PROJECTED_NUTRIENTS = [
  { key: 'kcal', label: 'Calories with plan', unit: 'kcal', color: 'calories' },
  { key: 'proteinG', label: 'Protein with plan', unit: 'g', color: 'protein' },
] as const;

/** The kcal and protein of the day once every planned entry is eaten, against their targets. */
export function DayProjection({ summary }: { summary: DaySummary }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const projected = calculateProjectedNutrients(summary);
  return (
    <View style={styles.row}>
      {PROJECTED_NUTRIENTS.map(({ key, label, unit, color }) => {
        const budget = calculateBudget(summary, key);
        const valueText = `${formatNumber(projected[key])} of ${formatNumber(budget)} ${unit}`;
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${valueText}`}
            style={styles.column}
          >
            <View>
              <Text variant="footnote" color="onSurfaceVariant">
                {label}
              </Text>
              <Text variant="captionStrong">{valueText}</Text>
            </View>
            <ProgressBar {...calculateDayProgress(summary, key)} color={color} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: 16,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  column: { flex: 1, justifyContent: 'space-between', gap: 6 },
}));
