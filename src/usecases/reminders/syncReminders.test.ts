import fc from 'fast-check';
import { FakeReminderScheduler } from '../../../dev/fakes/FakeReminderScheduler';
import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { settingsArbitrary, timestampArbitrary } from '../../../test/reminderArbitraries';
import { setTimeZone } from '../../../test/setTimeZone';
import { selectReminderSettings } from '../../database/reminderRepository';
import { deleteWaterLog } from '../../database/waterRepository';
import { addDays, listDates } from '../../domain/dates/localDate';
import type { ReminderRequest } from '../../domain/reminders/reminderSchedule';
import { getToday } from '../../services/clock';
import { updateProfile } from '../profile/updateProfile';
import { logWater } from '../water/logWater';
import { syncReminders } from './syncReminders';
import { updateReminderSettings, type ReminderChanges } from './updateReminderSettings';

const GOAL_ML = 2000;
const TOMORROW = addDays(TEST_DATE, 1);
const HALF_HOURLY = { intervalMin: 30, startTime: '08:00', endTime: '22:00' };

/** Calls `onChange` after each single request, where a killed process could stop. */
class ObservedScheduler extends FakeReminderScheduler {
  onChange = () => {};

  override async schedule(requests: readonly ReminderRequest[]) {
    for (const request of requests) await super.schedule([request]).then(this.onChange);
    return requests.map((request) => request.id);
  }

  override async cancel(ids: readonly string[]) {
    for (const id of ids) await super.cancel([id]).then(this.onChange);
  }
}

async function createServices(changes: ReminderChanges = {}) {
  const reminderScheduler = new ObservedScheduler('granted');
  const services = await seedProfile({ ...createStorageServices(), reminderScheduler });
  await updateProfile(services, { waterGoalMl: GOAL_ML });
  await updateReminderSettings(services, { enabled: true, ...changes });
  await syncReminders(services);
  return services;
}

async function reachGoal(services: Awaited<ReturnType<typeof createServices>>) {
  const { log } = await logWater(services, { date: getToday(services.clock), ml: GOAL_ML });
  return log;
}

test('stores the identifiers of the pending requests', async () => {
  const { database, reminderScheduler } = await createServices({ endTime: '10:00' });

  const settings = await selectReminderSettings(database);

  expect(settings?.scheduledIds).toEqual(['water-09:00', 'water-10:00']);
  expect([...reminderScheduler.pendingRequests.keys()]).toEqual(settings?.scheduledIds);
});

test('the evening before a DST change schedules 09:00 local time for the next day', async () => {
  setTimeZone('Europe/Berlin');
  const services = await createServices();
  services.clock.setTime('2027-03-27T22:00');

  await syncReminders(services);

  expect(services.reminderScheduler.listTriggerTimes('2027-03-28')[0]).toBe('09:00');
});

test('the goal silences today and leaves all 29 reminders of tomorrow pending', async () => {
  const services = await createServices(HALF_HOURLY);
  services.clock.setTime(`${TEST_DATE}T07:45`);
  await reachGoal(services);

  await syncReminders(services);

  expect(services.reminderScheduler.listTriggerTimes(TEST_DATE)).toEqual([]);
  expect(services.reminderScheduler.listTriggerTimes(TOMORROW)).toHaveLength(29);
  expect((await selectReminderSettings(services.database))?.scheduledIds).toHaveLength(64);
});

test('deleting water after the goal restores the reminders of today', async () => {
  const services = await createServices();
  const log = await reachGoal(services);
  await syncReminders(services);
  await deleteWaterLog(services.database, log.id);

  await syncReminders(services);

  expect(services.reminderScheduler.listTriggerTimes(TEST_DATE)).toHaveLength(13);
});

test('a revoked permission cancels every request and empties scheduledIds', async () => {
  const services = await createServices();
  services.reminderScheduler.setPermission('denied');

  await syncReminders(services);

  expect(services.reminderScheduler.pendingRequests.size).toBe(0);
  expect((await selectReminderSettings(services.database))?.scheduledIds).toEqual([]);
});

test('an empty database cancels every request and gains no settings row', async () => {
  const { reminderScheduler } = await createServices();
  const emptyServices = { ...createStorageServices(), reminderScheduler };

  await syncReminders(emptyServices);

  expect(reminderScheduler.pendingRequests.size).toBe(0);
  expect(await selectReminderSettings(emptyServices.database)).toBeNull();
});

test.each([
  { shouldRescheduleAll: false, expectedCount: 0 },
  { shouldRescheduleAll: true, expectedCount: 13 },
])(
  'an unchanged schedule makes $expectedCount calls with shouldRescheduleAll $shouldRescheduleAll',
  async ({ expectedCount, ...options }) => {
    const services = await createServices();
    services.reminderScheduler.onChange = jest.fn();

    await syncReminders(services, options);

    expect(services.reminderScheduler.onChange).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a call that starts during another leaves only the latest schedule', async () => {
  const services = await createServices();
  await updateReminderSettings(services, HALF_HOURLY);
  await reachGoal(services);
  const firstSync = syncReminders(services);
  await new Promise<void>((resolve) => (services.reminderScheduler.onChange = resolve));

  await updateReminderSettings(services, { enabled: false });
  await Promise.all([firstSync, syncReminders(services)]);

  expect(services.reminderScheduler.pendingRequests.size).toBe(0);
});

test('the call after a crash leaves no orphan', async () => {
  const services = await createServices();
  await updateReminderSettings(services, { startTime: '09:15', endTime: '10:15' });
  services.reminderScheduler.onChange = jest.fn().mockRejectedValueOnce(new Error('Killed'));
  await expect(syncReminders(services)).rejects.toThrow('Killed');

  await syncReminders(services);

  expect(services.reminderScheduler.listTriggerTimes(TOMORROW)).toEqual(['09:15', '10:15']);
});

test('tomorrow stays complete at every step of silencing and restoring today', async () => {
  const services = await createServices(HALF_HOURLY);
  const { database, reminderScheduler } = services;
  const reminderCounts = new Set<number>();
  reminderScheduler.onChange = () =>
    reminderCounts.add(reminderScheduler.listTriggerTimes(TOMORROW).length);

  const log = await reachGoal(services);
  await syncReminders(services);
  await deleteWaterLog(database, log.id);
  await syncReminders(services);

  expect([...reminderCounts]).toEqual([29]);
});

test('no step of the first call on a new day lacks more than one reminder of tomorrow', async () => {
  const services = await createServices(HALF_HOURLY);
  const { clock, reminderScheduler } = services;
  await reachGoal(services);
  await syncReminders(services);
  clock.setTime(`${TOMORROW}T07:00`);
  const reminderCounts: number[] = [];
  reminderScheduler.onChange = () =>
    reminderCounts.push(reminderScheduler.listTriggerTimes(addDays(TOMORROW, 1)).length);

  await syncReminders(services);

  expect(Math.min(...reminderCounts)).toBe(28);
});

test('no step between any two schedules has a duplicate reminder', async () => {
  const eventArbitrary = fc.record({
    timestamp: timestampArbitrary,
    isGoalReached: fc.boolean(),
    changes: fc.oneof(fc.constant({}), settingsArbitrary),
  });
  const property = fc.asyncProperty(fc.array(eventArbitrary, { minLength: 2 }), async (events) => {
    const services = await createServices(HALF_HOURLY);
    const { clock, reminderScheduler } = services;
    reminderScheduler.onChange = () => {
      const timesByDay = listDates(TEST_DATE, 7).map((date) =>
        reminderScheduler.listTriggerTimes(date),
      );
      expect(timesByDay.filter((times) => new Set(times).size < times.length)).toEqual([]);
    };

    for (const { timestamp, isGoalReached, changes } of events) {
      clock.setTime(new Date(timestamp).toISOString());
      await updateReminderSettings(services, changes);
      if (isGoalReached) await reachGoal(services);
      await syncReminders(services);
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 30 });
});
