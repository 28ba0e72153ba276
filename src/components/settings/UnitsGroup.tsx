import type { ReactNode } from 'react';
import type { UnitSystem } from '../../domain/units/units';
import { useProfile, useUpdateProfile } from '../../hooks/profile';
import { UnitSystemChips } from '../profile/UnitSystemChips';
import { SectionHeader } from '../ui/SectionHeader';

const UNIT_EXAMPLES: Record<UnitSystem, string> = {
  metric: 'kg · cm · ml · km',
  imperial: 'lb · ft · fl oz · mi',
};

export function UnitsGroup(): ReactNode {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <>
      <SectionHeader title="Units" detail={UNIT_EXAMPLES[profile.unit]} />
      <UnitSystemChips value={profile.unit} onChange={(unit) => updateProfile({ unit })} />
    </>
  );
}
