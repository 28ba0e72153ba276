import { randomUUID } from 'expo-crypto';
import { MIGRATIONS } from '../../database/migrations/migrations';
import { createSqlDatabase } from '../../database/sqlDatabase';
import type { Services } from '../services';
import { createDeviceFileTransfer } from './deviceFileTransfer';
import { createDeviceFoodSource } from './deviceFoodSource';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceLocationTracker } from './deviceLocationTracker';
import { createDeviceMapProvider } from './deviceMapProvider';
import { deviceOnboardingFlag } from './deviceOnboardingFlag';
import { deviceOperatingSystem } from './deviceOperatingSystem';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';
import { createDeviceStepCounter } from './deviceStepCounter';
import { DeviceTimePicker } from './DeviceTimePicker';
import { readDeviceLocale } from './readDeviceLocale';
import { openSqliteConnection } from './sqliteConnection';

const DATABASE_FILE_NAME = 'oatmile.db';

export function createDeviceServices(): Services {
  const database = createSqlDatabase(() => openSqliteConnection(DATABASE_FILE_NAME), MIGRATIONS);
  return {
    database,
    foodSource: createDeviceFoodSource(database),
    reminderScheduler: createDeviceReminderScheduler(),
    locationTracker: createDeviceLocationTracker(),
    stepCounter: createDeviceStepCounter(),
    fileTransfer: createDeviceFileTransfer(),
    mapProvider: createDeviceMapProvider(),
    onboardingFlag: deviceOnboardingFlag,
    operatingSystem: deviceOperatingSystem,
    haptics: deviceHaptics,
    clock: { getTime: Date.now },
    locale: readDeviceLocale(),
    generateId: randomUUID,
    TimePicker: DeviceTimePicker,
  };
}
