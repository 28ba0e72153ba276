import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../../domain/nutrition/daySummary';
import { calculateWeeklyAverage } from '../../../domain/nutrition/weeklyAverage';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { Stat, StatRow } from '../../ui/Stat';
import { Text } from '../../ui/Text';

export function WeeklyAverageStats({ summaries }: { summaries: readonly DaySummary[] }): ReactNode {
  const { formatNumber } = useFormatter();
  const average = calculateWeeklyAverage(summaries, useToday());
  if (average === null) {
    return (
      <View style={styles.stats}>
        <Text variant="heading">No meals logged</Text>
        <Text variant="caption" color="onSurfaceVariant">
          Your daily average appears once you log some food.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.stats}>
      <StatRow>
        <Stat
          label="Daily average"
          value={formatNumber(average.kcal)}
          unit={`/${formatNumber(average.budgetKcal)} kcal`}
        />
        <Stat
          label="Protein a day"
          value={formatNumber(average.proteinG)}
          unit={`/${formatNumber(average.proteinTargetG)} g`}
        />
      </StatRow>
      <Text variant="caption" color="onSurfaceVariant">
        {`Averaged over ${pluralize('day', average.dayCount, true)}`}
        {average.isTodayExcluded && ', before today'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { justifyContent: 'center', minHeight: 64 },
});
