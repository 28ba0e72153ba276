import { subDays } from 'date-fns/subDays';
import { Platform } from 'react-native';
import type { StepSource } from '../../domain/steps/dailySteps';
import type { StepAccess, StepCounter } from '../stepCounter';
import {
  countHealthConnectSteps,
  requestHealthConnectPermission,
  setUpHealthConnect,
} from './healthConnectSteps';
import {
  countPedometerSteps,
  getPedometerPermission,
  requestPedometerPermission,
  subscribeToPedometer,
} from './pedometerSteps';

/** Without steps for this long, no app is taken to be writing them to Health Connect. */
const RECENT_DAY_COUNT = 2;

async function hasRecentHealthConnectSteps(): Promise<boolean> {
  const end = new Date();
  return (await countHealthConnectSteps(subDays(end, RECENT_DAY_COUNT), end)) !== null;
}

async function getPedometerAccess(source: StepSource): Promise<StepAccess> {
  const permission = await getPedometerPermission();
  return permission === 'granted' ? source : permission;
}

async function countSteps(startTime: number, endTime: number): Promise<number | null> {
  const readCount = Platform.OS === 'android' ? countHealthConnectSteps : countPedometerSteps;
  try {
    return await readCount(new Date(startTime), new Date(endTime));
  } catch (error) {
    console.warn(`countSteps failed for startTime ${startTime}, endTime ${endTime}`, error);
    return null;
  }
}

const IOS_STEP_COUNTER: StepCounter = {
  getAccess: () => getPedometerAccess('history'),
  requestPermission: requestPedometerPermission,
  countSteps,
  subscribeToSteps: subscribeToPedometer,
  setUpHealthConnect: null,
};

/** Android's Pedometer has no history, so it is only the fallback for Health Connect. */
const ANDROID_STEP_COUNTER: StepCounter = {
  getAccess: async () =>
    (await hasRecentHealthConnectSteps()) ? 'history' : getPedometerAccess('live'),
  requestPermission: async () => {
    await requestHealthConnectPermission();
    if (!(await hasRecentHealthConnectSteps())) await requestPedometerPermission();
  },
  countSteps,
  subscribeToSteps: subscribeToPedometer,
  setUpHealthConnect,
};

export function createDeviceStepCounter(): StepCounter {
  return Platform.OS === 'android' ? ANDROID_STEP_COUNTER : IOS_STEP_COUNTER;
}
