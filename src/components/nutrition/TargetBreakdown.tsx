import type { ReactNode } from 'react';
import { MIN_KCAL_TARGET, type EnergyBreakdown } from '../../domain/nutrition/targets';
import { useFormatter } from '../../hooks/useFormatter';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

const TILE_SIZE = 36;

/** Lists the parts of the calorie target. The rounded rows add up to the target exactly. */
export function TargetBreakdown({ breakdown }: { breakdown: EnergyBreakdown }): ReactNode {
  const { formatNumber, formatSignedNumber } = useFormatter();
  const { goalAdjustmentKcal, targetKcal } = breakdown;
  const restingKcal = Math.round(breakdown.bmrKcal);
  const activityKcal = Math.round(breakdown.tdeeKcal) - restingKcal;
  const minimumAdjustmentKcal = targetKcal - restingKcal - activityKcal - goalAdjustmentKcal;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="moon-outline" size={TILE_SIZE} />}
        title="Your body at rest"
        value={`${formatNumber(restingKcal)} kcal`}
      />
      <ListRow
        leading={<IconTile icon="walk-outline" size={TILE_SIZE} />}
        title="Everyday activity"
        value={`${formatSignedNumber(activityKcal)} kcal`}
      />
      {goalAdjustmentKcal !== 0 && (
        <ListRow
          leading={<IconTile icon="flag-outline" size={TILE_SIZE} />}
          title={goalAdjustmentKcal < 0 ? 'To lose weight' : 'To gain weight'}
          value={`${formatSignedNumber(goalAdjustmentKcal)} kcal`}
        />
      )}
      {minimumAdjustmentKcal > 0 && (
        <ListRow
          leading={<IconTile icon="heart-outline" size={TILE_SIZE} />}
          title={`Never below ${formatNumber(MIN_KCAL_TARGET)}`}
          value={`${formatSignedNumber(minimumAdjustmentKcal)} kcal`}
        />
      )}
    </ListCard>
  );
}
