import type { Activity, ActivityType } from '../domain/tracking/activity';
import { useStackNavigation } from '../navigation/stack';
import { showToast } from '../stores/toastStore';
import { useStartRecording } from './recording';
import { useServices } from './useServices';

/** Returns the function that opens Live Tracking or Activity Summary, whichever suits `state`. */
export function useOpenActivity(): (activityId: string, state: Activity['state']) => void {
  const navigation = useStackNavigation();
  return (activityId, state) => {
    const isLive = state === 'recording' || state === 'paused';
    if (isLive) navigation.navigate('LiveTracking', { isRecovered: false });
    else navigation.navigate('ActivitySummary', { activityId });
  };
}

/**
 * Returns the function that starts or resumes recording and shows Live Tracking. Without location
 * access, that function opens the screen with the remedy instead.
 */
export function useStartTracking(): (type: ActivityType) => Promise<void> {
  const { locationTracker, haptics } = useServices();
  const navigation = useStackNavigation();
  const startRecording = useStartRecording();
  return async (type) => {
    // `popTo` updates or replaces the current stack screen, so that Back always leads to the tabs.
    const isInStack = navigation.getState().type === 'stack';
    const openScreen = isInStack ? navigation.popTo : navigation.push;
    if ((await locationTracker.getAccess()) !== 'granted') {
      openScreen('LocationAccess', { type });
      return;
    }
    const result = await startRecording(type);
    if (!result.isSuccess) return;
    if (result.data === 'recording') haptics.playEffect('light');
    else showToast({ message: 'Location didn’t start. Tap Resume to try again.' });
    openScreen('LiveTracking', { isRecovered: false });
  };
}
