import type { ComponentType } from 'react';
import type { SqlDatabase } from '../database/sqlDatabase';
import type { DeviceLocale } from '../domain/locale/deviceLocale';
import type { Clock } from './clock';
import type { FileTransfer } from './fileTransfer';
import type { FoodSource } from './foodSource';
import type { Haptics } from './haptics';
import type { LocationTracker } from './locationTracker';
import type { MapProvider } from './mapProvider';
import type { OnboardingFlag } from './onboardingFlag';
import type { OperatingSystem } from './operatingSystem';
import type { ReminderScheduler } from './reminderScheduler';
import type { StepCounter } from './stepCounter';
import type { TimePickerProps } from './timePicker';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  database: SqlDatabase;
  foodSource: FoodSource;
  reminderScheduler: ReminderScheduler;
  locationTracker: LocationTracker;
  stepCounter: StepCounter;
  fileTransfer: FileTransfer;
  mapProvider: MapProvider;
  onboardingFlag: OnboardingFlag;
  operatingSystem: OperatingSystem;
  haptics: Haptics;
  clock: Clock;
  locale: DeviceLocale;
  generateId: () => string;
  TimePicker: ComponentType<TimePickerProps>;
}

/** The services of a use case that only reads and writes records. */
export type StorageServices = Pick<Services, 'database' | 'clock' | 'generateId'>;
