import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPeriodStartDate } from '../../../domain/weight/chart/chartPeriod';
import { calculateTrendDay, type TrendDay } from '../../../domain/weight/movingAverage';
import type { ImportSelection } from '../../../domain/weightImport/importPlan';
import { useOpenProgress } from '../../../hooks/useOpenProgress';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import type { WeightReading } from '../../../domain/weight/weightEntry';
import { useChangeWeights, useChartSeries, type WeightSeries } from '../../../hooks/weights';
import { setChartPeriod } from '../../../stores/progressStore';
import { showToast } from '../../../stores/toastStore';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SeriesChart } from '../chart/SeriesChart';
import { TrendHeadline } from '../TrendHeadline';
import { IMPORT_TITLE } from './importText';

const CARD_HEIGHT = 352;

interface ImportResultStepProps {
  selection: ImportSelection;
  onUndone: () => void;
}

function ImportedTrendCard({ series }: { series: WeightSeries<WeightReading> }): ReactNode {
  const { formatShortDate } = useWeightFormatter();
  const [selectedDay, setSelectedDay] = useState<TrendDay | null>(null);
  const lastDay = calculateTrendDay(series.entries, series.range.endDate);
  if (lastDay === null) return null;
  return (
    <Card style={styles.card}>
      <TrendHeadline
        label="7-day average"
        valueKg={lastDay.averageKg}
        caption={`On ${formatShortDate(series.range.endDate)}, the last imported day`}
        selectedDay={selectedDay}
      />
      <SeriesChart series={series} onSelectDay={setSelectedDay} />
    </Card>
  );
}

export function ImportResultStep({ selection, onUndone }: ImportResultStepProps): ReactNode {
  const openProgress = useOpenProgress();
  const { formatReadingCount } = useWeightFormatter();
  const changeWeights = useChangeWeights();
  const { endDate } = selection.range;
  const startDate = getPeriodStartDate('all', selection.range.startDate, endDate);
  const seriesQuery = useChartSeries({ startDate, endDate });

  function showProgress(): void {
    setChartPeriod('all');
    openProgress();
  }

  async function undoImport(): Promise<void> {
    const result = await changeWeights({
      deletedDates: selection.readings.map((reading) => reading.date),
      savedReadings: selection.replacedEntries,
    });
    if (!result.isSuccess) return;
    showToast({ message: 'Import undone' });
    onUndone();
  }

  return (
    <Screen title={IMPORT_TITLE} footer={<Button label="See my progress" onPress={showProgress} />}>
      <EmptyState
        tone="success"
        icon="checkmark"
        title={`${formatReadingCount(selection.readings.length)} imported`}
      />
      <QueryView query={seriesQuery} skeletonHeight={CARD_HEIGHT}>
        {(series) => <ImportedTrendCard series={series} />}
      </QueryView>
      <Button
        variant="plain"
        size="small"
        icon="arrow-undo-outline"
        label="Undo import"
        onPress={undoImport}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
