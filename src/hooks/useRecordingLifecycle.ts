import { useEffect, useEffectEvent } from 'react';
import { useStackNavigation } from '../navigation/stack';
import { recoverRecording, renewLocationUpdates } from '../usecases/tracking/controlRecording';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

/** At launch, reopens the activity that was left unsaved. Also keeps its location updates on. */
export function useRecordingLifecycle(): void {
  const services = useServices();
  const navigation = useStackNavigation();
  const recoverStoredRecording = useWrite(recoverRecording, ['activities']);

  function renewUpdates(): void {
    renewLocationUpdates(services).catch((error: unknown) =>
      console.warn('Renewing the location updates failed', error),
    );
  }

  const handleLaunch = useEffectEvent(async () => {
    const result = await recoverStoredRecording();
    if (!result.isSuccess || result.data === null) return;
    const { state, activityId } = result.data;
    renewUpdates();
    if (state === 'finished') navigation.navigate('ActivitySummary', { activityId });
    else navigation.navigate('LiveTracking', { isRecovered: true });
  });

  useEffect(() => void handleLaunch(), []);
  useForegroundEffect(renewUpdates);
}
