import { Pedometer } from 'expo-sensors';
import { AppState, Linking, Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { captureConsole } from '../../../test/captureConsole';
import { createDeviceStepCounter } from './deviceStepCounter';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    watchStepCount: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: jest.requireActual('react-native-health-connect').SdkAvailabilityStatus,
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  openHealthConnectSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

const pedometer = Pedometer as unknown as Record<keyof typeof Pedometer, jest.Mock>;
const healthConnect = HealthConnect as unknown as Record<keyof typeof HealthConnect, jest.Mock>;
const { SDK_AVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const EMPTY_AGGREGATE = { COUNT_TOTAL: 0, dataOrigins: [] };
const START_TIME = Date.parse('2027-01-08T00:00Z');
const END_TIME = Date.parse('2027-01-09T00:00Z');

function createCounter(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceStepCounter();
}

beforeEach(() => {
  jest.clearAllMocks();
  pedometer.isAvailableAsync.mockResolvedValue(true);
  pedometer.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  pedometer.getStepCountAsync.mockResolvedValue({ steps: 6482 });
  healthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
  healthConnect.requestPermission.mockResolvedValue([READ_STEPS]);
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 7340, dataOrigins: ['android'] });
});

describe('iOS', () => {
  test.each([
    { isAvailable: true, status: 'granted', expectedAccess: 'history' },
    { isAvailable: true, status: 'undetermined', expectedAccess: 'undetermined' },
    { isAvailable: true, status: 'denied', expectedAccess: 'denied' },
    { isAvailable: false, status: 'granted', expectedAccess: 'unavailable' },
  ])('getAccess returns $expectedAccess', async ({ isAvailable, status, expectedAccess }) => {
    pedometer.isAvailableAsync.mockResolvedValue(isAvailable);
    pedometer.getPermissionsAsync.mockResolvedValue({ status });

    expect(await createCounter('ios').getAccess()).toBe(expectedAccess);
  });

  test('countSteps queries Pedometer for the range', async () => {
    expect(await createCounter('ios').countSteps(START_TIME, END_TIME)).toBe(6482);
    expect(pedometer.getStepCountAsync).toHaveBeenCalledWith(
      new Date(START_TIME),
      new Date(END_TIME),
    );
  });

  test('countSteps makes no query, which would prompt, before permission is granted', async () => {
    pedometer.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await createCounter('ios').countSteps(START_TIME, END_TIME)).toBeNull();
    expect(pedometer.getStepCountAsync).not.toHaveBeenCalled();
  });

  test('countSteps returns null when the query rejects', async () => {
    captureConsole('warn');
    pedometer.getStepCountAsync.mockRejectedValue(new Error('CMErrorDomain 104'));

    expect(await createCounter('ios').countSteps(START_TIME, END_TIME)).toBeNull();
  });
});

describe('Android', () => {
  test('countSteps aggregates Health Connect without an origin filter', async () => {
    expect(await createCounter('android').countSteps(START_TIME, END_TIME)).toBe(7340);
    expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-08T00:00:00.000Z',
        endTime: '2027-01-09T00:00:00.000Z',
      },
    });
  });

  test('countSteps returns null for a range without data', async () => {
    healthConnect.aggregateRecord.mockResolvedValue(EMPTY_AGGREGATE);

    expect(await createCounter('android').countSteps(START_TIME, END_TIME)).toBeNull();
  });

  test('the access is history when Health Connect has steps', async () => {
    expect(await createCounter('android').getAccess()).toBe('history');
  });

  test.each([
    ['is not installed', 'getSdkStatus', SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
    ['is not permitted', 'getGrantedPermissions', []],
    ['has no steps', 'aggregateRecord', EMPTY_AGGREGATE],
  ] as const)('the access is live when Health Connect %s', async (_title, functionName, result) => {
    healthConnect[functionName].mockResolvedValue(result);

    expect(await createCounter('android').getAccess()).toBe('live');
  });

  test('requestPermission asks only Health Connect when it has steps', async () => {
    await createCounter('android').requestPermission();

    expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS]);
    expect(pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('requestPermission also asks for the sensor when Health Connect has no steps', async () => {
    healthConnect.aggregateRecord.mockResolvedValue(EMPTY_AGGREGATE);

    await createCounter('android').requestPermission();

    expect(pedometer.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('setUpHealthConnect opens the store when Health Connect is not installed', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

    await createCounter('android').setUpHealthConnect?.();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
  });

  test('setUpHealthConnect opens the settings when the prompt grants nothing', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
    healthConnect.requestPermission.mockResolvedValue([]);

    await createCounter('android').setUpHealthConnect?.();

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('subscribeToSteps turns the cumulative count, which starts at 1, into increments', () => {
    const listener = jest.fn();
    createCounter('android').subscribeToSteps(listener);
    const [emitTotal] = pedometer.watchStepCount.mock.calls[0];

    [1, 4, 10].forEach((steps) => emitTotal({ steps }));

    expect(listener.mock.calls).toEqual([[3], [6]]);
  });

  test('subscribeToSteps starts a new count after the background', () => {
    createCounter('android').subscribeToSteps(jest.fn());
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.calls[0]!;

    emitAppState('background');
    emitAppState('active');

    expect(pedometer.watchStepCount.mock.results[0]?.value.remove).toHaveBeenCalledTimes(1);
    expect(pedometer.watchStepCount).toHaveBeenCalledTimes(2);
  });
});
