import type { ReactNode } from 'react';
import { formatHeight } from '../../domain/units/height';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { ACTIVITY_LEVEL_TEXTS } from '../profile/ActivityLevelQuestion';
import { SEX_LABELS } from '../profile/SexQuestion';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function ProfileGroup(): ReactNode {
  const navigation = useStackNavigation();
  const profile = useProfile();
  const units = useDisplayUnits();
  const { formatWithUnit } = useFormatter();
  return (
    <SettingsGroup title="About you">
      <SettingsRow
        icon="scale-outline"
        title="Current weight"
        value={formatWithUnit(profile.currentWeightKg, units.weight)}
        onPress={() => navigation.navigate('AddWeight')}
      />
      <SettingsRow
        icon="body-outline"
        title="Height"
        value={formatHeight(profile.heightCm, profile.unit)}
        onPress={() => navigation.navigate('EditHeight')}
      />
      <SettingsRow
        icon="calendar-outline"
        title="Birth year"
        value={String(profile.birthYear)}
        onPress={() => navigation.navigate('EditBirthYear')}
      />
      <SettingsRow
        icon="male-female-outline"
        title="Sex"
        value={SEX_LABELS[profile.sex]}
        onPress={() => navigation.navigate('EditSex')}
      />
      <SettingsRow
        icon="walk-outline"
        title="Activity level"
        value={ACTIVITY_LEVEL_TEXTS[profile.activityLevel].label}
        onPress={() => navigation.navigate('EditActivityLevel')}
      />
    </SettingsGroup>
  );
}
