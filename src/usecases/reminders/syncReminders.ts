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
import type { ReminderScheduler } from '../../services/reminderScheduler';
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

/** The order of the calls keeps every intermediate state within capacity and free of duplicates. */
async function applyRequests(
  scheduler: ReminderScheduler,
  requests: readonly ReminderRequest[],
  shouldRescheduleAll: boolean,
): Promise<void> {
  const pendingReminders = await scheduler.getPendingReminders();
  const pendingWeekdays = new Map(pendingReminders.map(({ id, weekday }) => [id, weekday]));
  const obsoleteIds = new Set(pendingWeekdays.keys());
  requests.forEach(({ id }) => obsoleteIds.delete(id));

  // Replacing one time after another means that an interruption affects at most one of them.
  for (const request of requests.filter(({ id }) => pendingWeekdays.has(id))) {
    if (!shouldRescheduleAll && pendingWeekdays.get(request.id) === request.weekday) continue;
    const supersededIds = [...obsoleteIds].filter((id) => id.startsWith(request.id));
    await scheduler.cancel(supersededIds);
    await scheduler.schedule([request]);
    supersededIds.forEach((id) => obsoleteIds.delete(id));
  }

  await scheduler.cancel([...obsoleteIds]);
  await scheduler.schedule(requests.filter(({ id }) => !pendingWeekdays.has(id)));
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
    await applyRequests(reminderScheduler, requests, shouldRescheduleAll);
    await updateScheduledIds(
      database,
      requests.map((request) => request.id),
    );
  });
}
