import type { ReactNode } from 'react';
import { PageIntro } from '../../components/ui/PageIntro';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/routeParams';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen title="Privacy">
      <PageIntro
        icon="lock-closed"
        tone="success"
        title="Your data is yours"
        message="No account, no adverts and no analytics. We never see what you log."
      />
      <SettingsGroup title="What stays on this phone">
        <SettingsRow
          icon="restaurant-outline"
          title="Everything you log"
          subtitle="Your profile, meals, water, weights, runs and walks. Food search uses a list inside the app."
        />
        <SettingsRow
          icon="navigate-outline"
          title="Your routes"
          subtitle="Your location is used only for a run or walk that you start."
        />
        <SettingsRow
          icon="footsteps-outline"
          title="Your steps"
          subtitle="Read from the phone’s step counter or Health Connect, only to show them to you."
        />
        <SettingsRow
          icon="cloud-offline-outline"
          title="No cloud backup"
          subtitle="Your records are left out of iCloud and Google backups, so export them now and then."
        />
      </SettingsGroup>
      <SettingsGroup title="What leaves it">
        <SettingsRow
          icon="map-outline"
          title="Map requests to Mapbox"
          subtitle="While a map is on screen, Mapbox receives your IP address and the area shown. Your route is drawn on the phone."
        />
        <SettingsRow
          icon="phone-portrait-outline"
          title="A usage count to Mapbox"
          subtitle="For billing, it also receives an identifier, your phone model and system version. Its location tracking is turned off."
        />
        <SettingsRow
          icon="document-text-outline"
          title="Exports that you share"
          subtitle="An export goes only where you send it. Anyone who has the file can read it."
        />
      </SettingsGroup>
      <SettingsGroup title="Your choices">
        <SettingsRow
          icon="share-outline"
          title="Export data"
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsRow
          icon="trash-outline"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </SettingsGroup>
    </Screen>
  );
}
