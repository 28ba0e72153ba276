import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { Text } from '../ui/Text';

/** The three terms of the remaining calories: target − food + exercise. */
export function CalorieBreakdown({ summary }: { summary: DaySummary }): ReactNode {
  const { formatNumber, formatSignedNumber } = useFormatter();
  const { targets, eaten, exerciseKcal } = summary;
  const terms = [
    { label: 'Target', kcal: targets.kcal, text: formatNumber(targets.kcal) },
    { label: 'Food', kcal: eaten.kcal, text: formatSignedNumber(-eaten.kcal) },
    { label: 'Exercise', kcal: exerciseKcal, text: formatSignedNumber(exerciseKcal) },
  ];
  return (
    <View style={styles.row}>
      {terms.map(({ label, kcal, text }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(kcal)} kcal`}
          style={styles.term}
        >
          <Text variant="bodyStrong">{text}</Text>
          <Text variant="footnote" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  term: { flexGrow: 1 },
});
