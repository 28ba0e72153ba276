import type { ReminderRequest } from '../domain/reminders/reminderSchedule';
import type { PermissionState } from './permission';

/** The time is part of `id`, so these two fields identify a request completely. */
export type PendingReminder = Pick<ReminderRequest, 'id' | 'weekday'>;

export interface ReminderScheduler {
  /** The number of pending requests that the system keeps. */
  readonly capacity: number;
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission: () => Promise<PermissionState>;
  getPendingReminders: () => Promise<PendingReminder[]>;
  /** Schedules `requests` in order and resolves to their identifiers. */
  schedule: (requests: readonly ReminderRequest[]) => Promise<string[]>;
  cancel: (ids: readonly string[]) => Promise<void>;
  /**
   * Calls `listener` once for each tap on a reminder, including a tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: () => void) => () => void;
}
