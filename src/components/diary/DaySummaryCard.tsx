import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  calculateProjectedRemainingKcal,
  type DaySummary,
} from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { AnimatedHeightCard } from './AnimatedHeightCard';
import { DayProjection } from './DayProjection';

export function DaySummaryCard({ summary }: { summary: DaySummary }): ReactNode {
  const { formatNumber } = useFormatter();
  const { eaten, planned, targets, exerciseKcal } = summary;
  const hasPlan = planned.kcal > 0;
  const remainingKcal = calculateProjectedRemainingKcal(summary);
  const isOverBudget = remainingKcal < 0;
  const balanceLabel = isOverBudget ? 'Over' : 'Left';
  return (
    <AnimatedHeightCard contentStyle={styles.content}>
      <StatRow>
        <Stat label="Eaten" value={formatNumber(eaten.kcal)} unit="kcal" />
        {hasPlan ? (
          <Stat label="Planned" value={formatNumber(planned.kcal)} unit="kcal" />
        ) : (
          <Stat
            label="Protein"
            value={formatNumber(eaten.proteinG)}
            unit={`/${formatNumber(targets.proteinG)} g`}
          />
        )}
        <Stat
          label={hasPlan ? `${balanceLabel} after plan` : balanceLabel}
          value={formatNumber(Math.abs(remainingKcal))}
          unit="kcal"
          color={isOverBudget ? 'warning' : 'onSurface'}
        />
      </StatRow>
      {hasPlan && <DayProjection summary={summary} />}
      {exerciseKcal > 0 && (
        <Text variant="footnote" color="onSurfaceVariant">
          Exercise adds {formatNumber(exerciseKcal)} kcal to your {formatNumber(targets.kcal)}{' '}
          target
        </Text>
      )}
    </AnimatedHeightCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SPACING.card },
});
