import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPeriodStartDate, type ChartPeriod } from '../../domain/weight/chart/chartPeriod';
import { calculateTrendDay, type TrendDay } from '../../domain/weight/movingAverage';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { useChartSeries } from '../../hooks/weights';
import { setChartPeriod, useProgressStore } from '../../stores/progressStore';
import { SPACING } from '../../theme/metrics';
import type { WeightOverview } from '../../usecases/weight/readWeightOverview';
import { Card } from '../ui/Card';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';
import { QueryView } from '../ui/QueryView';
import { SeriesChart } from './chart/SeriesChart';
import { CHART_HEIGHT } from './chart/WeightChart';
import { RateBadge } from './RateBadge';
import { TrendHeadline } from './TrendHeadline';

const PERIOD_OPTIONS: ChipOption<ChartPeriod>[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: 'all', label: 'All' },
];

export function TrendCard({ overview }: { overview: WeightOverview }): ReactNode {
  const { endDate, firstEntry, latestEntry, trendEntries, rate } = overview;
  const { formatReadingCount, formatShortDate } = useWeightFormatter();
  const [selectedDay, setSelectedDay] = useState<TrendDay | null>(null);
  const period = useProgressStore((state) => state.period);
  const startDate = getPeriodStartDate(period, firstEntry.date, endDate);
  const seriesQuery = useChartSeries({ startDate, endDate });
  // Loads the whole history after the visible period, so that choosing All waits for no read.
  useChartSeries({ startDate: getPeriodStartDate('all', firstEntry.date, endDate), endDate });

  const currentDay = calculateTrendDay(trendEntries, endDate);
  const headline = currentDay
    ? {
        label: '7-day average',
        valueKg: currentDay.averageKg,
        caption: `${formatReadingCount(currentDay.readingCount)} in the last 7 days`,
      }
    : {
        label: `Last weigh-in, ${formatShortDate(latestEntry.date)}`,
        valueKg: latestEntry.weightKg,
        caption: 'Weigh in to see your 7-day average',
      };

  return (
    <Card variant="main" style={styles.card}>
      <TrendHeadline
        {...headline}
        selectedDay={selectedDay}
        badge={rate && <RateBadge kgPerWeek={rate.kgPerWeek} />}
      />
      <QueryView query={seriesQuery} skeletonHeight={CHART_HEIGHT}>
        {(series) => <SeriesChart series={series} onSelectDay={setSelectedDay} />}
      </QueryView>
      <ChipGroup
        accessibilityLabel="Chart period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setChartPeriod}
        fill="surfaceVariant"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: SPACING.card },
});
