import type { ReactNode } from 'react';
import { convertFromMetric, type DisplayUnit } from '../../domain/units/units';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../ui/Badge';

/** States the change from the current weight to the goal. */
export function GoalSummary({
  changeKg,
  unit,
}: {
  changeKg: number;
  unit: DisplayUnit;
}): ReactNode {
  const amountText = useFormatter().formatWithUnit(Math.abs(changeKg), unit);
  if (convertFromMetric(changeKg, unit) === 0) {
    return <Badge icon="checkmark" label="Keep your weight" />;
  }
  return changeKg < 0 ? (
    <Badge icon="trending-down" label={`Lose ${amountText}`} />
  ) : (
    <Badge icon="trending-up" label={`Gain ${amountText}`} />
  );
}
