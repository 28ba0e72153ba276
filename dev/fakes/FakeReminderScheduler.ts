import { getWeekday, type LocalDate } from '../../src/domain/dates/localDate';
import type { ClockTime } from '../../src/domain/reminders/clockTime';
import type { ReminderRequest } from '../../src/domain/reminders/reminderSchedule';
import type { PermissionState } from '../../src/services/permission';
import type { ReminderScheduler } from '../../src/services/reminderScheduler';

/** Keeps requests in memory. As on iOS, it silently drops those beyond `capacity`. */
export class FakeReminderScheduler implements ReminderScheduler {
  capacity = 64;
  readonly pendingRequests = new Map<string, ReminderRequest>();
  private tapListener: (() => void) | null = null;
  private hasUndeliveredTap = false;

  constructor(public permission: PermissionState) {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  setPermission(permission: PermissionState): void {
    this.permission = permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async getPendingReminders(): Promise<ReminderRequest[]> {
    return [...this.pendingRequests.values()];
  }

  async schedule(requests: readonly ReminderRequest[]): Promise<string[]> {
    for (const request of requests) {
      this.pendingRequests.set(request.id, request);
      if (this.pendingRequests.size > this.capacity) this.pendingRequests.delete(request.id);
    }
    return requests.map((request) => request.id);
  }

  async cancel(ids: readonly string[]): Promise<void> {
    ids.forEach((id) => this.pendingRequests.delete(id));
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListener = listener;
    if (this.hasUndeliveredTap) this.emitTap();
    return () => {
      this.tapListener = null;
    };
  }

  /** Without a subscriber, the tap waits for the first one, as at a cold start. */
  emitTap(): void {
    this.hasUndeliveredTap = this.tapListener === null;
    this.tapListener?.();
  }

  /** Returns the times of the pending triggers that match `date`, in ascending order. */
  listTriggerTimes(date: LocalDate): ClockTime[] {
    return [...this.pendingRequests.values()]
      .filter(({ weekday }) => weekday === null || weekday === getWeekday(date))
      .map((request) => request.time)
      .sort();
  }
}
