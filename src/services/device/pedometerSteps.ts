import { Pedometer } from 'expo-sensors';
import { AppState } from 'react-native';
import type { PermissionState } from '../permission';

export async function getPedometerPermission(): Promise<PermissionState | 'unavailable'> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const { status } = await Pedometer.getPermissionsAsync();
  return status;
}

export async function requestPedometerPermission(): Promise<void> {
  await Pedometer.requestPermissionsAsync();
}

/** iOS only. Resolves to null without the permission, because the query itself would prompt. */
export async function countPedometerSteps(start: Date, end: Date): Promise<number | null> {
  if ((await getPedometerPermission()) !== 'granted') return null;
  const { steps } = await Pedometer.getStepCountAsync(start, end);
  return steps;
}

function watchStepIncrements(listener: (stepCount: number) => void): Pedometer.Subscription {
  // Android's count is cumulative, and its first event reports 1 before any step is taken.
  let previousTotal = 1;
  return Pedometer.watchStepCount(({ steps }) => {
    if (steps > previousTotal) listener(steps - previousTotal);
    previousTotal = steps;
  });
}

/**
 * Watches only while the app is active. A watch that is kept in the background reports the missed
 * steps on return, and those can belong to an earlier day.
 */
export function subscribeToPedometer(listener: (stepCount: number) => void): () => void {
  let stepSubscription: Pedometer.Subscription | null = watchStepIncrements(listener);
  const stateSubscription = AppState.addEventListener('change', (state) => {
    stepSubscription?.remove();
    stepSubscription = state === 'active' ? watchStepIncrements(listener) : null;
  });
  return () => {
    stateSubscription.remove();
    stepSubscription?.remove();
  };
}
