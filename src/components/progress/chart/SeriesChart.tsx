import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTrendSegments } from '../../../domain/weight/chart/trendSegments';
import type { TrendDay } from '../../../domain/weight/movingAverage';
import type { WeightReading } from '../../../domain/weight/weightEntry';
import type { WeightSeries } from '../../../hooks/weights';
import { setChartPeriod } from '../../../stores/progressStore';
import { EmptyState } from '../../ui/EmptyState';
import { CHART_HEIGHT, WeightChart } from './WeightChart';

interface SeriesChartProps {
  series: WeightSeries<WeightReading>;
  onSelectDay: (day: TrendDay | null) => void;
}

/** The chart of `series`, or the way to the older entries when its range has none. */
export function SeriesChart({ series, onSelectDay }: SeriesChartProps): ReactNode {
  const segments = listTrendSegments(series.entries, series.range);
  if (segments.length > 0) {
    return <WeightChart segments={segments} range={series.range} onSelectDay={onSelectDay} />;
  }
  return (
    <View style={styles.emptyChart}>
      <EmptyState
        icon="time-outline"
        title="No weigh-ins in this period"
        message="Your older weigh-ins are still here."
        action={{ label: 'Show all', onPress: () => setChartPeriod('all') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyChart: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
