import { Mutex } from 'async-mutex';
import {
  LocationAccuracy,
  LocationActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationFix } from '../../domain/tracking/trackPoint';
import type { LocationAccess, LocationTracker } from '../locationTracker';

const TASK_NAME = 'recordLocationFixes';

const TASK_OPTIONS: LocationTaskOptions = {
  accuracy: LocationAccuracy.BestForNavigation,
  activityType: LocationActivityType.Fitness,
  // Fixes must keep arriving during a stop, or it would look like a lost signal.
  distanceInterval: 0,
  timeInterval: 1000,
  // The iOS default is true, which can end the updates at a traffic light.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this service, Android records behind a locked screen without background permission.
  foregroundService: {
    notificationTitle: 'Activity in progress',
    notificationBody: 'Tap to return to Oatmile.',
    killServiceOnDestroy: false,
  },
};

function convertToFix({ timestamp, coords }: LocationObject): LocationFix {
  return {
    // iOS reports fractional milliseconds, which an INTEGER column refuses.
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
  };
}

/** Call it at module scope of the entry file: a headless start mounts no component. */
export function defineLocationTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      // iOS reports a temporarily unknown position as an error and continues the updates.
      console.warn(`Task ${TASK_NAME} received error ${error.code}: ${error.message}`);
      return;
    }
    await onFixes(data.locations.map(convertToFix));
  });
}

async function getAccess(): Promise<LocationAccess> {
  // This check comes first, because iOS reports the permission as denied while services are off.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, android, ios } = await getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

async function requestAccess(): Promise<LocationAccess> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  const access = await getAccess();
  if (access === 'granted') await requestBackgroundPermissionsAsync();
  return access;
}

function openServicesSettings(): Promise<void> {
  // iOS allows a link only to the app's own page.
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createDeviceLocationTracker(): LocationTracker {
  // Stopping an unregistered task throws, so the check and the stop must not interleave.
  const mutex = new Mutex();
  return {
    processStartedAt: Date.now(),
    getAccess,
    requestAccess,
    openServicesSettings,
    startUpdates: () =>
      mutex.runExclusive(() => startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS)),
    stopUpdates: () =>
      mutex.runExclusive(async () => {
        const isRunning = await hasStartedLocationUpdatesAsync(TASK_NAME);
        if (isRunning) await stopLocationUpdatesAsync(TASK_NAME);
      }),
  };
}
