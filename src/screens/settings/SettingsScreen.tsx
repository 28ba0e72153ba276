import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { GoalsGroup } from '../../components/settings/GoalsGroup';
import { PlanCard } from '../../components/settings/PlanCard';
import { ProfileGroup } from '../../components/settings/ProfileGroup';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { UnitsGroup } from '../../components/settings/UnitsGroup';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/routeParams';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings">
      <PlanCard />
      <GoalsGroup />
      <ProfileGroup />
      <UnitsGroup />
      <SettingsGroup title="Oatmile">
        <SettingsRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="information-circle-outline"
          title="About"
          value={`Version ${version}`}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </Screen>
  );
}
