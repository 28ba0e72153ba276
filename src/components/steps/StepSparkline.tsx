import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import type { StepWeek } from '../../hooks/steps';
import { ChartBar } from '../charts/ChartBar';

const SPARKLINE_HEIGHT = 20;

/** Decorative: the Activity tab has the labelled chart of the same counts. */
export function StepSparkline({ week }: { week: StepWeek }): ReactNode {
  const stepsByDate = new Map(week.records.map(({ date, steps }) => [date, steps]));
  const maxSteps = Math.max(0, ...stepsByDate.values());
  return (
    <View aria-hidden style={styles.sparkline}>
      {week.dates.map((date, index) => (
        <View key={index} style={styles.column}>
          <ChartBar
            height={SPARKLINE_HEIGHT * calculateFraction(stepsByDate.get(date) ?? 0, maxSteps)}
            color={date === week.endRecord?.date ? 'success' : 'border'}
            borderRadius={4}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    height: SPARKLINE_HEIGHT + 2,
    marginTop: 'auto',
  },
  column: { flex: 1 },
});
