import type { ReactNode } from 'react';
import { convertFromMetric } from '../../domain/units/units';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import type { FigureProps } from '../ui/Figure';

interface WaterTotalProps extends Pick<FigureProps, 'variant'> {
  totalMl: number;
}

/** A day's total beside the goal: `1,500/2,450 ml`. */
export function WaterTotal({ totalMl, variant }: WaterTotalProps): ReactNode {
  const { waterGoalMl } = useProfile();
  const { volume } = useDisplayUnits();
  const formatVolume = useVolumeFormatter();
  const totalAmount = convertFromMetric(totalMl, volume);
  return (
    <AnimatedFigure
      variant={variant}
      value={totalAmount}
      decimalCount={Number.isInteger(totalAmount) ? 0 : volume.decimalCount}
      unit={`/${formatVolume(waterGoalMl)}`}
    />
  );
}
