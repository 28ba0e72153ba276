import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationAccess } from '../../services/locationTracker';
import type { Tone } from '../../theme/colors';
import { PageIntro } from '../ui/PageIntro';
import type { IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

interface Guide {
  icon: IconName;
  title: string;
  message: string;
}

const GUIDES: Record<LocationAccess, Guide & { tone: Tone }> = {
  undetermined: {
    icon: 'navigate',
    tone: 'success',
    title: 'Map your route',
    message: 'Oatmile needs your precise location to measure your distance and pace.',
  },
  denied: {
    icon: 'location-outline',
    tone: 'warning',
    title: 'Location access is off',
    message:
      'Oatmile can’t measure a route without it. In settings, allow location while using the app.',
  },
  approximate: {
    icon: 'locate-outline',
    tone: 'warning',
    title: 'Precise location is off',
    message:
      'An approximate location is too rough to measure a route. In settings, turn on precise location for Oatmile.',
  },
  servicesOff: {
    icon: 'compass-outline',
    tone: 'warning',
    title: 'Location services are off',
    message:
      'Location is off for your whole phone. Turn it on in your phone’s location or privacy settings, then come back.',
  },
  granted: {
    icon: 'checkmark',
    tone: 'success',
    title: 'You’re all set',
    message: 'Location is on. Start whenever you’re ready.',
  },
};

const PRIVACY_FACTS: readonly Guide[] = [
  {
    icon: 'stopwatch-outline',
    title: 'Only during a run or walk',
    message: 'Location stops as soon as you finish.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Works from your pocket',
    message: 'It keeps going with the screen locked.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Stays on your phone',
    message: 'Your routes are never uploaded.',
  },
];

export function LocationAccessGuide({ access }: { access: LocationAccess }): ReactNode {
  return (
    <>
      <View style={styles.introduction}>
        <PageIntro {...GUIDES[access]} />
      </View>
      <ListCard>
        {PRIVACY_FACTS.map((fact) => (
          <ListRow
            key={fact.title}
            leading={<IconTile icon={fact.icon} size={40} />}
            title={fact.title}
            subtitle={fact.message}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
});
