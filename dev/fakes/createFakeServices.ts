import type { PermissionState } from '../../src/services/permission';
import type { Services } from '../../src/services/services';
import type { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocationTracker } from './FakeLocationTracker';
import { FakeMapProvider } from './FakeMapProvider';
import { FakeOperatingSystem } from './FakeOperatingSystem';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeStepCounter } from './FakeStepCounter';
import { FakeTimePicker } from './FakeTimePicker';

export interface FakeServices extends Services {
  clock: FakeClock;
  haptics: FakeHaptics;
  locationTracker: FakeLocationTracker;
  mapProvider: FakeMapProvider;
  operatingSystem: FakeOperatingSystem;
  reminderScheduler: FakeReminderScheduler;
  stepCounter: FakeStepCounter;
}

/** The services that differ between the preview and Jest. */
export type HostServices = Pick<
  FakeServices,
  'database' | 'clock' | 'foodSource' | 'fileTransfer' | 'onboardingFlag' | 'locale' | 'generateId'
>;

/** Adds the device fakes to `host`. Each fake's permission starts as `permission`. */
export function createFakeServices<Host extends HostServices>(
  host: Host,
  permission: PermissionState,
): Host & FakeServices {
  return {
    ...host,
    haptics: new FakeHaptics(),
    locationTracker: new FakeLocationTracker(host, permission),
    mapProvider: new FakeMapProvider(),
    operatingSystem: new FakeOperatingSystem(),
    reminderScheduler: new FakeReminderScheduler(permission),
    stepCounter: new FakeStepCounter(host, permission),
    TimePicker: FakeTimePicker,
  };
}
