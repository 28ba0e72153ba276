import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { calculateRemainingGrams, type DaySummary } from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SPACING } from '../../theme/metrics';
import { MACROS, type Macro } from '../nutrition/macros';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function MacroCard({ macro, summary }: { macro: Macro; summary: DaySummary }): ReactNode {
  const { formatNumber } = useFormatter();
  const isCompact = useIsCompactLayout();
  const eatenG = summary.eaten[macro.key];
  const targetG = summary.targets[macro.key];
  const remainingG = calculateRemainingGrams(summary, macro.key);
  // The protein target is a minimum. The other two are allowances.
  const isGoalReached = macro.key === 'proteinG' && remainingG <= 0;
  const balanceText = `${formatNumber(Math.abs(remainingG))} g ${remainingG < 0 ? 'over' : 'left'}`;
  const statusText = isGoalReached ? 'Goal met' : balanceText;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${macro.label}: ${formatNumber(eatenG)} of ${formatNumber(targetG)} g, ${statusText}`}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View>
        <Text variant="caption" color="onSurfaceVariant">
          {macro.label}
        </Text>
        <AnimatedFigure value={eatenG} unit={`/${formatNumber(targetG)} g`} />
      </View>
      <ProgressBar fraction={calculateFraction(eatenG, targetG)} color={macro.color} />
      <Text variant="footnote" color={isGoalReached ? 'success' : 'onSurfaceVariant'}>
        {statusText}
      </Text>
    </Card>
  );
}

export function MacroCards({ summary }: { summary: DaySummary }): ReactNode {
  return (
    <View style={styles.row}>
      {MACROS.map((macro) => (
        <MacroCard key={macro.key} macro={macro} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  card: { flex: 1, gap: 6, padding: 13 },
  compactCard: { paddingHorizontal: 8 },
});
