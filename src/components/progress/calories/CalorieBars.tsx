import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateBudgetKcal, type DaySummary } from '../../../domain/nutrition/daySummary';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles } from '../../../theme/useTheme';
import { ChartBar } from '../../charts/ChartBar';
import { AxisLabel } from '../chart/AxisLabel';

const PLOT_HEIGHT = 96;
/** Leaves space above the tallest bar or target mark. */
const SCALE_PADDING_FACTOR = 1.12;

/** One bar of eaten calories for each day, with a mark at that day's target plus exercise. */
export function CalorieBars({ summaries }: { summaries: readonly DaySummary[] }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDate, formatNumber } = useFormatter();
  const maxKcal = Math.max(
    ...summaries.flatMap((day) => [day.eaten.kcal, calculateBudgetKcal(day)]),
  );
  const heightPerKcal = PLOT_HEIGHT / (maxKcal * SCALE_PADDING_FACTOR);
  const dayTexts = summaries
    .filter((day) => day.eatenEntryCount > 0)
    .map(
      (day) =>
        `${formatDate(day.date, 'weekday')} ${formatNumber(day.eaten.kcal)} of ${formatNumber(calculateBudgetKcal(day))}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={`Calories by day: ${dayTexts.join('; ') || 'nothing logged'}`}
      style={styles.chart}
    >
      {summaries.map((day) => (
        <View key={day.date} style={styles.column}>
          <View style={styles.plot}>
            <View style={styles.track}>
              {day.eatenEntryCount > 0 && (
                <ChartBar
                  height={day.eaten.kcal * heightPerKcal}
                  color="calories"
                  borderRadius={0}
                />
              )}
            </View>
            {day.date <= today && (
              <View style={[styles.target, { bottom: calculateBudgetKcal(day) * heightPerKcal }]} />
            )}
          </View>
          <AxisLabel color={day.date === today ? 'onSurface' : 'onSurfaceVariant'}>
            {formatDate(day.date, 'weekday')}
          </AxisLabel>
          <AxisLabel variant="tabLabel" color="onSurface" maxFontSizeMultiplier={1}>
            {day.eatenEntryCount > 0 ? formatNumber(day.eaten.kcal) : '–'}
          </AxisLabel>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, alignItems: 'center' },
  plot: { width: '66%', height: PLOT_HEIGHT, marginBottom: 6 },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    position: 'absolute',
    left: -2,
    right: -2,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onSurface,
  },
}));
