import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { DataGroup } from '../../components/settings/DataGroup';
import { GoalsGroup } from '../../components/settings/GoalsGroup';
import { PlanCard } from '../../components/settings/PlanCard';
import { ProfileGroup } from '../../components/settings/ProfileGroup';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { UnitsGroup } from '../../components/settings/UnitsGroup';
import { ListCard } from '../../components/ui/ListCard';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/routeParams';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings">
      <PlanCard />
      <GoalsGroup />
      <ProfileGroup />
      <UnitsGroup />
      <DataGroup />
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
      <ListCard>
        <SettingsRow
          icon="trash-outline"
          iconColor="error"
          tileColor="errorContainer"
          title="Delete all data"
          titleColor="error"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListCard>
    </Screen>
  );
}
