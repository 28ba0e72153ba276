import type { ReactNode } from 'react';
import { convertFromMetric } from '../../domain/units/units';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { Badge } from '../ui/Badge';
import { useChangeStyle } from './useChangeStyle';

export function RateBadge({ kgPerWeek }: { kgPerWeek: number }): ReactNode {
  const { unit, formatChangeValue } = useWeightFormatter();
  const getChangeStyle = useChangeStyle();
  const { tone, icon } = getChangeStyle(kgPerWeek);
  const isSteady = convertFromMetric(kgPerWeek, unit) === 0;
  const label = isSteady ? 'Steady' : `${formatChangeValue(kgPerWeek)} ${unit.symbol} a week`;
  return <Badge tone={tone} icon={icon} label={label} />;
}
