import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, DAYS_PER_WEEK, listDates } from '../../domain/dates/localDate';
import {
  convertFromMetric,
  DISPLAY_UNITS,
  type DisplayUnit,
  type UnitSystem,
} from '../../domain/units/units';
import { sumWaterMl, type WaterLog } from '../../domain/water/waterLog';
import { isWaterGoalReached } from '../../domain/water/waterProgress';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { useWaterLogs } from '../../hooks/water';
import { DayBarChart, type DayBar } from '../charts/DayBarChart';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** Units whose values are short enough to label a bar. */
const CHART_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'litres', metricValue: 1000, decimalCount: 1 },
  imperial: { ...DISPLAY_UNITS.imperial.volume, decimalCount: 0 },
};

/** The totals of the last 7 days. Hidden until a day before today has a log. */
export function WaterWeekCard(): ReactNode {
  const today = useToday();
  const profile = useProfile();
  const { formatNumber } = useFormatter();
  const formatVolume = useVolumeFormatter();
  const startDate = addDays(today, 1 - DAYS_PER_WEEK);
  const logsQuery = useWaterLogs(startDate, today);
  const chartUnit = CHART_UNITS[profile.unit];

  function createBars(logs: readonly WaterLog[]): DayBar[] {
    return listDates(startDate, DAYS_PER_WEEK).map((date) => {
      const totalMl = sumWaterMl(logs.filter((log) => log.date === date));
      const amountText = formatNumber(
        convertFromMetric(totalMl, chartUnit),
        chartUnit.decimalCount,
      );
      return {
        date,
        value: totalMl,
        label: totalMl > 0 ? amountText : '–',
        spokenValue: formatVolume(totalMl),
        isHighlighted: isWaterGoalReached(totalMl, profile),
      };
    });
  }

  return (
    <QueryView query={logsQuery} skeletonHeight={230}>
      {(logs) => {
        if (logs.every((log) => log.date === today)) return null;
        const bars = createBars(logs);
        const goalDayCount = bars.filter((bar) => bar.isHighlighted).length;
        return (
          <>
            <SectionHeader
              title="Last 7 days"
              detail={
                goalDayCount > 0
                  ? `Goal reached on ${pluralize('day', goalDayCount, true)}`
                  : undefined
              }
            />
            <Card style={styles.card}>
              <Text variant="caption" color="onSurfaceVariant">
                Daily totals in {chartUnit.symbol}, against your goal
              </Text>
              <DayBarChart
                title="Water"
                color="water"
                bars={bars}
                goalValue={profile.waterGoalMl}
              />
            </Card>
          </>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
