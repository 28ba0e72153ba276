import type { ReactNode } from 'react';
import { calculateDefaultWaterGoalMl } from '../../domain/profile/profile';
import { createWaterGoalFieldSchema } from '../../domain/water/waterFields';
import { useDisplayUnits, useProfile, useUpdateProfile } from '../../hooks/profile';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { VolumeSheet } from './VolumeSheet';

const GOAL_PRESETS = { metric: [1500, 2000, 2500, 3000], imperial: [48, 64, 80, 96] };

export function WaterGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { waterGoalMl, currentWeightKg, unit } = useProfile();
  const { volume } = useDisplayUnits();
  const formatVolume = useVolumeFormatter();
  const updateProfile = useUpdateProfile();
  return (
    <VolumeSheet
      title="Water goal"
      fieldLabel="Daily goal"
      submitLabel="Save goal"
      hint={`For your weight, about ${formatVolume(calculateDefaultWaterGoalMl(currentWeightKg, unit))} a day is a good start.`}
      fieldSchema={createWaterGoalFieldSchema(volume, waterGoalMl)}
      initialMl={waterGoalMl}
      presets={GOAL_PRESETS}
      onSubmit={(ml) => updateProfile({ waterGoalMl: ml })}
      onClose={onClose}
    />
  );
}
