import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { Footnote } from '../../components/settings/Footnote';
import { PageIntro } from '../../components/ui/PageIntro';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { ListCard } from '../../components/ui/ListCard';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/routeParams';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen title="About">
      <PageIntro title="Oatmile" message={`Version ${version}`} />
      <ListCard>
        <SettingsRow
          icon="lock-closed"
          iconColor="success"
          tileColor="successContainer"
          title="Privacy"
          subtitle="Your data stays on this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <SettingsGroup title="Credits">
        <SettingsRow
          icon="nutrition-outline"
          title="Food data"
          subtitle="USDA National Nutrient Database for Standard Reference, releases 28 and 24 (public domain)"
        />
        <SettingsRow icon="map-outline" title="Maps" subtitle="© Mapbox, © OpenStreetMap" />
        <SettingsRow
          icon="text-outline"
          title="Typeface"
          subtitle="Inter (SIL Open Font License)"
        />
        <SettingsRow icon="shapes-outline" title="Icons" subtitle="Ionicons (MIT License)" />
      </SettingsGroup>
      <Footnote>
        Oatmile’s figures are estimates for healthy adults, not medical advice. If you are pregnant
        or have a health condition, talk to a doctor before changing how you eat.
      </Footnote>
    </Screen>
  );
}
