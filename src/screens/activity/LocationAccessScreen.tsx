import type { ReactNode } from 'react';
import { LocationAccessGuide } from '../../components/activity/LocationAccessGuide';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useLocationAccess, useRequestLocationAccess } from '../../hooks/locationAccess';
import { useActiveActivity } from '../../hooks/recording';
import { useStartTracking } from '../../hooks/trackingNavigation';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import type { LocationAccess } from '../../services/locationTracker';

export function LocationAccessScreen({ route }: ScreenProps<'LocationAccess'>): ReactNode {
  const { type } = route.params;
  const { locationTracker, operatingSystem } = useServices();
  const accessQuery = useLocationAccess();
  const { data: activeActivity } = useActiveActivity();
  const requestAccess = useRequestLocationAccess();
  const startTracking = useStartTracking();

  async function handleRequest(): Promise<void> {
    const result = await requestAccess();
    if (result.isSuccess && result.data === 'granted') await startTracking(type);
  }

  function renderAction(access: LocationAccess): ReactNode {
    if (access === 'undetermined') return <Button label="Continue" onPress={handleRequest} />;
    if (access === 'granted') {
      const label = `${activeActivity ? 'Resume' : 'Start'} ${type}`;
      return <Button label={label} icon="play" onPress={() => startTracking(type)} />;
    }
    const openSettings = (): Promise<void> =>
      access === 'servicesOff'
        ? locationTracker.openServicesSettings()
        : operatingSystem.openSettings();
    return <Button label="Open settings" onPress={openSettings} />;
  }

  return (
    <Screen
      title="Location"
      dismissButton="close"
      footer={accessQuery.data && renderAction(accessQuery.data)}
    >
      <QueryView query={accessQuery} skeletonHeight={400}>
        {(access) => <LocationAccessGuide access={access} />}
      </QueryView>
    </Screen>
  );
}
