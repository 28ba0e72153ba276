import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationAccess } from '../../services/locationTracker';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PageIntro } from '../ui/PageIntro';
import { IconTile } from '../ui/Tile';
import { LOCATION_ACCESS_GUIDES } from './locationAccessGuides';

const PRIVACY_FACTS = [
  {
    icon: 'stopwatch-outline',
    title: 'Only during a run or walk',
    message: 'It stops as soon as you finish.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Works from your pocket',
    message: 'Even with the screen locked.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Stays on your phone',
    message: 'Your routes are never uploaded.',
  },
] as const;

export function LocationAccessGuide({ access }: { access: LocationAccess }): ReactNode {
  return (
    <>
      <View style={styles.introduction}>
        <PageIntro {...LOCATION_ACCESS_GUIDES[access]} />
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
