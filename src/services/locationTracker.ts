import type { PermissionState } from './permission';

/** Only `granted` allows recording: it means precise location, with location services on. */
export type LocationAccess = PermissionState | 'approximate' | 'servicesOff';

/** Controls the location updates. The entry point passes their fixes to `recordLocationFixes`. */
export interface LocationTracker {
  /** Epoch milliseconds. It distinguishes a killed app from a gap in the signal. */
  readonly processStartedAt: number;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompts. Refusing background location does not affect the result. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the closest available page to the system's location services switch. */
  openServicesSettings: () => Promise<void>;
  /** Call it only in the foreground. While updates are running, it subscribes again. */
  startUpdates: () => Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates: () => Promise<void>;
}
