import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createSparklinePath, SPARKLINE_SIZE } from '../../domain/weight/chart/sparkline';
import { calculateAverageChanges, type AverageChange } from '../../domain/weight/weightChange';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import type { WeightOverview } from '../../usecases/weight/readWeightOverview';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { ChangeValue } from './ChangeValue';

interface ChangeRowProps {
  change: AverageChange;
  entries: readonly WeightEntry[];
}

function Sparkline({ change, entries }: ChangeRowProps): ReactNode {
  return (
    <Svg {...SPARKLINE_SIZE}>
      <Path
        d={createSparklinePath(entries, change)}
        fill="none"
        stroke={useColors().weightTrend}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function ChangeRow({ change, entries }: ChangeRowProps): ReactNode {
  const { dayCount, changeKg, availableDate } = change;
  const { unit, formatChangeValue, formatShortDate } = useWeightFormatter();
  const missingText = availableDate
    ? `Ready from ${formatShortDate(availableDate)}`
    : 'Needs a new weigh-in';
  const valueText =
    changeKg === null ? missingText : `${formatChangeValue(changeKg)} ${unit.symbol}`;
  return (
    <View accessible role="group" aria-label={`${dayCount} days: ${valueText}`} style={styles.row}>
      <Text variant="bodyStrong" style={styles.period}>{`${dayCount} days`}</Text>
      {changeKg === null ? (
        <Text variant="caption" color="onSurfaceVariant">
          {missingText}
        </Text>
      ) : (
        <View style={styles.value}>
          <Sparkline change={change} entries={entries} />
          <ChangeValue changeKg={changeKg} />
        </View>
      )}
    </View>
  );
}

export function AverageChangesCard({ overview }: { overview: WeightOverview }): ReactNode {
  const { trendEntries, endDate } = overview;
  return (
    <ListCard>
      {calculateAverageChanges(trendEntries, endDate).map((change) => (
        <ChangeRow key={change.dayCount} change={change} entries={trendEntries} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: 50,
    paddingHorizontal: SPACING.card,
    paddingVertical: 8,
  },
  period: { flexGrow: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
