import type { ReactNode } from 'react';
import { calculateRemainingKg, type GoalWeights } from '../../domain/profile/goal';
import { DISPLAY_UNITS } from '../../domain/units/units';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../ui/Badge';

/** States the change from the current weight to the goal. */
export function GoalSummary({ weights }: { weights: GoalWeights }): ReactNode {
  const { formatWithUnit } = useFormatter();
  const remainingKg = calculateRemainingKg(weights);
  if (remainingKg === 0) return <Badge icon="checkmark" label="Keep your weight" />;
  const amountText = formatWithUnit(Math.abs(remainingKg), DISPLAY_UNITS[weights.unit].weight);
  return remainingKg < 0 ? (
    <Badge icon="trending-down" label={`Lose ${amountText}`} />
  ) : (
    <Badge icon="trending-up" label={`Gain ${amountText}`} />
  );
}
