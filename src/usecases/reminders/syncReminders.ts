import { Mutex } from 'async-mutex';
import { selectProfile } from '../../database/profileRepository';
import { selectReminderSettings, updateScheduledIds } from '../../database/reminderRepository';
import { selectWaterLogs } from '../../database/waterRepository';
import { toLocalDate } from '../../domain/dates/localDate';
import {
  calculateReminderSchedule,
  type ReminderRequest,
} from '../../domain/reminders/reminderSchedule';
import { sumWaterMl } from '../../domain/water/waterLog';
import { isWaterGoalReached } from '../../domain/water/waterProgress';
import type { Services } from '../../services/services';

export type ReminderServices = Pick<Services, 'database' | 'clock' | 'reminderScheduler'>;

export interface SyncOptions {
  /** Also schedules the requests that are already pending, which sets their alarms again. */
  shouldRescheduleAll?: boolean;
}

const syncMutex = new Mutex();

async function readRequiredRequests(services: ReminderServices): Promise<ReminderRequest[]> {
  const { database, clock, reminderScheduler } = services;
  const profile = await selectProfile(database);
  const settings = await selectReminderSettings(database);
  if (profile === null || settings === null) return [];
  if ((await reminderScheduler.getPermission()) !== 'granted') return [];

  const currentTime = clock.getTime();
  const totalMl = sumWaterMl(await selectWaterLogs(database, toLocalDate(currentTime)));
  return calculateReminderSchedule(
    { settings, currentTime, isGoalReached: isWaterGoalReached(totalMl, profile) },
    reminderScheduler.capacity,
  );
}

/**
 * Makes the pending notifications match the stored settings and today's water. Calls run one at a
 * time. Each compares with the system's own list, so it also completes an interrupted call.
 */
export function syncReminders(
  services: ReminderServices,
  { shouldRescheduleAll = false }: SyncOptions = {},
): Promise<void> {
  const { database, reminderScheduler } = services;
  return syncMutex.runExclusive(async () => {
    const requests = await readRequiredRequests(services);
    const requiredIds = requests.map((request) => request.id);
    const pendingReminders = await reminderScheduler.getPendingReminders();
    const pendingWeekdays = new Map(pendingReminders.map(({ id, weekday }) => [id, weekday]));
    const obsoleteIds = [...pendingWeekdays.keys()].filter((id) => !requiredIds.includes(id));
    const changedRequests = requests.filter(
      ({ id, weekday }) => pendingWeekdays.get(id) !== weekday,
    );

    // Cancelling first keeps every intermediate state within capacity and free of duplicates.
    await reminderScheduler.cancel(obsoleteIds);
    await reminderScheduler.schedule(shouldRescheduleAll ? requests : changedRequests);
    await updateScheduledIds(database, requiredIds);
  });
}
