import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;
const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

function includesReadSteps(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
}

/** Resolves to false when Health Connect is not installed or needs an update. */
async function initializeClient(): Promise<boolean> {
  const status = await HealthConnect.getSdkStatus();
  return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

async function hasReadPermission(): Promise<boolean> {
  return (
    (await initializeClient()) && includesReadSteps(await HealthConnect.getGrantedPermissions())
  );
}

/** Resolves to whether the permission is granted. */
export async function requestHealthConnectPermission(): Promise<boolean> {
  return (
    (await initializeClient()) &&
    includesReadSteps(await HealthConnect.requestPermission([READ_STEPS]))
  );
}

/** Resolves to null without the permission, and when no app has stored steps for the range. */
export async function countHealthConnectSteps(start: Date, end: Date): Promise<number | null> {
  if (!(await hasReadPermission())) return null;
  // Aggregation counts steps once when a phone and a watch both recorded them.
  const result = await HealthConnect.aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: start.toISOString(),
      endTime: end.toISOString(),
    },
  });
  return result.dataOrigins.length > 0 ? result.COUNT_TOTAL : null;
}

/** Opens the store page, the permission prompt or the settings: whichever is needed next. */
export async function setUpHealthConnect(): Promise<void> {
  if (!(await initializeClient())) return Linking.openURL(STORE_URL);
  // Android stops showing the prompt after two refusals, and then only the settings can grant it.
  const isNewlyGranted = !(await hasReadPermission()) && (await requestHealthConnectPermission());
  if (!isNewlyGranted) HealthConnect.openHealthConnectSettings();
}
