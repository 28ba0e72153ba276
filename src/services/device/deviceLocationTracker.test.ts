import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { captureConsole } from '../../../test/captureConsole';
import { createTrackingServices, selectRecordedPoints } from '../../../test/trackingServices';
import { startRecording } from '../../usecases/tracking/controlRecording';
import { recordLocationFixes } from '../../usecases/tracking/recordLocationFixes';
import { createDeviceLocationTracker, defineLocationTask } from './deviceLocationTracker';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const sdk = jest.mocked(Location);

function setPermission(response: object) {
  sdk.getForegroundPermissionsAsync.mockResolvedValue(response as Location.PermissionResponse);
  sdk.requestForegroundPermissionsAsync.mockResolvedValue(response as Location.PermissionResponse);
}

function executeTask(body: Pick<TaskManagerTaskBody, 'data' | 'error'>) {
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({ ...body, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => {
  jest.clearAllMocks();
  let isRegistered = false;
  sdk.hasServicesEnabledAsync.mockResolvedValue(true);
  sdk.hasStartedLocationUpdatesAsync.mockImplementation(async () => isRegistered);
  sdk.startLocationUpdatesAsync.mockImplementation(async () => {
    isRegistered = true;
  });
  sdk.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!isRegistered) throw new Error('TaskNotFoundException');
    isRegistered = false;
  });
});

test.each([
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
])('getAccess is %s for %j', async (expectedAccess, response) => {
  setPermission(response);

  expect(await createDeviceLocationTracker().getAccess()).toBe(expectedAccess);
});

test('getAccess reports services that are off before the permission', async () => {
  setPermission({ granted: false, canAskAgain: false });
  sdk.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createDeviceLocationTracker().getAccess()).toBe('servicesOff');
});

test('refusing background location does not block recording', async () => {
  setPermission({ granted: true });
  sdk.requestBackgroundPermissionsAsync.mockResolvedValue({
    granted: false,
  } as Location.PermissionResponse);

  expect(await createDeviceLocationTracker().requestAccess()).toBe('granted');
  expect(sdk.requestBackgroundPermissionsAsync).toHaveBeenCalled();
});

test('background location is not requested after a refusal', async () => {
  setPermission({ granted: false, canAskAgain: false });

  await createDeviceLocationTracker().requestAccess();

  expect(sdk.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('updates go to the defined task, with the options for a locked screen', async () => {
  defineLocationTask(jest.fn());

  await createDeviceLocationTracker().startUpdates();

  expect(sdk.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(defineTask).mock.lastCall![0],
    expect.objectContaining({
      accuracy: Location.LocationAccuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
});

test('two stops at once unregister the task once', async () => {
  const tracker = createDeviceLocationTracker();
  await tracker.startUpdates();

  await Promise.all([tracker.stopUpdates(), tracker.stopUpdates()]);

  expect(sdk.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('the task stores an iOS location with no React tree mounted', async () => {
  const services = await createTrackingServices();
  await startRecording(services, 'run');
  const startTime = services.clock.getTime();
  defineLocationTask((fixes) => recordLocationFixes(services, fixes));
  const coords = { latitude: 51.5, longitude: -0.1, accuracy: 4.75 };

  await executeTask({
    data: { locations: [{ timestamp: startTime + 999.62, coords }] },
    error: null,
  });

  expect(await selectRecordedPoints(services)).toEqual([
    { t: startTime + 1000, lat: 51.5, lon: -0.1, accuracyM: 4.75, segment: 0, movingMs: 1000 },
  ]);
});

test('a task error is logged and delivers no fixes', async () => {
  const handleFixes = jest.fn();
  const consoleMock = captureConsole('warn');
  defineLocationTask(handleFixes);

  await executeTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(consoleMock).toHaveBeenCalledWith(expect.stringContaining('kCLErrorLocationUnknown'));
  expect(handleFixes).not.toHaveBeenCalled();
});
