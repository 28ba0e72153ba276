import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateGoalProgress, forecastGoalDate } from '../../domain/weight/goalProgress';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import type { WeightOverview } from '../../usecases/weight/readWeightOverview';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { formatEstimatedDate, GOAL_NOTES } from './goalText';
import { Note } from './Note';
import { useChangeStyle } from './useChangeStyle';

export function GoalCard({ overview }: { overview: WeightOverview }): ReactNode {
  const { startEntry, latestEntry, rate, endDate } = overview;
  const profile = useProfile();
  const formatter = useFormatter();
  const { unit, formatWeight, formatWeightValue, formatChangeValue } = useWeightFormatter();
  const getChangeStyle = useChangeStyle();
  const { status, changeSinceStartKg, distanceKg, fraction } = calculateGoalProgress(
    profile,
    startEntry.weightKg,
  );
  const outlook =
    status === 'inProgress'
      ? forecastGoalDate(profile, rate, latestEntry.date, endDate)
      : { kind: status };
  const note = GOAL_NOTES[outlook.kind];

  return (
    <Card style={styles.card}>
      <StatRow>
        {outlook.kind !== 'date' && (
          <Stat label="Latest" value={formatWeightValue(latestEntry.weightKg)} unit={unit.symbol} />
        )}
        <Stat
          label="Since start"
          value={formatChangeValue(changeSinceStartKg)}
          unit={unit.symbol}
          color={getChangeStyle(changeSinceStartKg, profile.goalDirection).color}
        />
        <Stat
          label={status === 'inProgress' ? 'To goal' : 'From goal'}
          value={formatWeightValue(distanceKg)}
          unit={unit.symbol}
        />
        {outlook.kind === 'date' && (
          <Stat
            label="At this pace"
            value={formatEstimatedDate(outlook.date, endDate, formatter)}
          />
        )}
      </StatRow>
      <ProgressBar
        fraction={fraction}
        color={status === 'inProgress' ? 'weightTrend' : 'success'}
      />
      <View style={styles.barLabels}>
        <Text variant="caption" color="onSurfaceVariant">
          {`Start ${formatWeight(startEntry.weightKg)}`}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`Goal ${formatWeight(profile.goalWeightKg)}`}
        </Text>
      </View>
      {note ? <Note text={note} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  barLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
