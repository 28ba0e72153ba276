import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createChartGeometry } from '../../../domain/weight/chart/chartGeometry';
import { hasReading } from '../../../domain/weight/chart/trendSegments';
import type { DateRange, TrendDay } from '../../../domain/weight/movingAverage';
import { useProfile } from '../../../hooks/profile';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { Legend, type LegendItem } from '../Legend';
import { ChartAxes, DATE_AXIS_HEIGHT, WEIGHT_AXIS_WIDTH } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartPlot, READING_OPACITY } from './ChartPlot';
import { SingleReadingHint } from './SingleReadingHint';
import { useChartSummary } from './useChartSummary';

const PLOT_HEIGHT = 188;
const LEGEND_HEIGHT = 24;
export const CHART_HEIGHT = PLOT_HEIGHT + DATE_AXIS_HEIGHT + LEGEND_HEIGHT;

const DATA_LEGEND_ITEMS: LegendItem[] = [
  { label: 'Weigh-in', mark: 'dot', color: 'onSurfaceVariant', opacity: READING_OPACITY },
  { label: '7-day average', mark: 'line', color: 'weightTrend' },
];
const GOAL_LEGEND_ITEM: LegendItem = { label: 'Goal', mark: 'dashes', color: 'success' };

interface WeightChartProps {
  /** The result of `listTrendSegments` for `range`; not empty. */
  segments: readonly TrendDay[][];
  range: DateRange;
  /** Called with the day under the touch, and with null when the touch ends. */
  onSelectDay: (day: TrendDay | null) => void;
}

export function WeightChart({ segments, range, onSelectDay }: WeightChartProps): ReactNode {
  const { unit } = useWeightFormatter();
  const goalKg = useProfile().goalWeightKg;
  const readingCount = segments.flat().filter(hasReading).length;
  const summary = useChartSummary(segments, range, readingCount);
  const [width, setWidth] = useState(0);
  const geometry =
    width > 0
      ? createChartGeometry(segments, { range, goalKg, unit, width, height: PLOT_HEIGHT })
      : null;
  const hasGoalLine = geometry !== null && geometry.goalY !== null;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width - WEIGHT_AXIS_WIDTH)}
        style={styles.chart}
      >
        {geometry && (
          <>
            <ChartPlot geometry={geometry} />
            <ChartAxes geometry={geometry} />
            {readingCount === 1 && <SingleReadingHint />}
            <ChartCursor geometry={geometry} onSelectDay={onSelectDay} />
          </>
        )}
      </View>
      <Legend items={hasGoalLine ? [...DATA_LEGEND_ITEMS, GOAL_LEGEND_ITEM] : DATA_LEGEND_ITEMS} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  chart: { height: PLOT_HEIGHT + DATE_AXIS_HEIGHT },
});
