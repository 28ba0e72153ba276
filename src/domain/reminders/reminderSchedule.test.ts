import fc from 'fast-check';
import { settingsArbitrary, timestampArbitrary } from '../../../test/reminderArbitraries';
import { toClockTime } from './clockTime';
import {
  calculateReminderSchedule,
  listReminderTimes,
  type ReminderRequest,
  type ScheduleInputs,
} from './reminderSchedule';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SATURDAY_NOON = Date.parse('2027-01-09T12:10');

function listTimesOnWeekday(requests: ReminderRequest[], weekday: number) {
  return requests
    .filter((request) => request.weekday === null || request.weekday === weekday)
    .map((request) => request.time)
    .sort();
}

describe('listReminderTimes', () => {
  test.each([
    ['09:00', '11:00', 60, ['09:00', '10:00', '11:00']],
    ['09:00', '11:00', 90, ['09:00', '10:30']],
    ['09:00', '09:10', 30, ['09:00']],
    ['23:15', '01:15', 60, ['23:15', '00:15', '01:15']],
  ])('%s to %s every %i min gives %j', (startTime, endTime, intervalMin, expectedTimes) => {
    const settings = { ...DEFAULT_REMINDER_SETTINGS, startTime, endTime, intervalMin };

    expect(listReminderTimes(settings)).toEqual(expectedTimes);
  });

  test('the longest window at the shortest interval gives 48 times', () => {
    const changes = { startTime: '00:00', endTime: '23:59', intervalMin: 30 };

    expect(listReminderTimes({ ...DEFAULT_REMINDER_SETTINGS, ...changes })).toHaveLength(48);
  });
});

describe('calculateReminderSchedule', () => {
  const settings = { ...DEFAULT_REMINDER_SETTINGS, enabled: true };
  const inputs = { settings, isGoalReached: false, currentTime: SATURDAY_NOON };

  test('returns nothing while reminders are off', () => {
    expect(
      calculateReminderSchedule({ ...inputs, settings: DEFAULT_REMINDER_SETTINGS }, 64),
    ).toEqual([]);
  });

  test('repeats every time daily before the goal', () => {
    const requests = calculateReminderSchedule(inputs, 64);

    expect(requests.map((request) => request.weekday)).toEqual(Array(13).fill(null));
  });

  test.each([
    { capacity: 64, expectedCounts: [13, 13, 13, 13, 13, 13, 4] },
    { capacity: 25, expectedCounts: [13, 13, 7, 4, 4, 4, 4] },
  ])(
    'spends capacity $capacity on the nearest days after the goal',
    ({ capacity, expectedCounts }) => {
      const requests = calculateReminderSchedule({ ...inputs, isGoalReached: true }, capacity);

      expect(WEEKDAYS.map((weekday) => listTimesOnWeekday(requests, weekday).length)).toEqual(
        expectedCounts,
      );
    },
  );
});

describe('for all settings, times and platforms', () => {
  type ScheduleCase = ScheduleInputs & { capacity: number; requests: ReminderRequest[] };

  function assertProperty(checkCase: (scheduleCase: ScheduleCase) => void) {
    const caseArbitrary = fc
      .record({
        settings: settingsArbitrary,
        isGoalReached: fc.boolean(),
        currentTime: timestampArbitrary,
        capacity: fc.constantFrom(64, 300),
      })
      .map((inputs) => ({
        ...inputs,
        requests: calculateReminderSchedule(inputs, inputs.capacity),
      }));
    fc.assert(fc.property(caseArbitrary, checkCase), { seed: 5, numRuns: 1000 });
  }

  test('the requests fit the capacity', () => {
    assertProperty(({ requests, capacity }) => {
      expect(requests.length).toBeLessThanOrEqual(capacity);
    });
  });

  test('the identifiers are unique', () => {
    assertProperty(({ requests }) => {
      expect(new Set(requests.map((request) => request.id)).size).toBe(requests.length);
    });
  });

  test('no day has more than 48 reminders', () => {
    assertProperty(({ requests }) => {
      const counts = WEEKDAYS.map((weekday) => listTimesOnWeekday(requests, weekday).length);
      expect(Math.max(...counts)).toBeLessThanOrEqual(48);
    });
  });

  test('tomorrow has each time exactly once', () => {
    assertProperty(({ requests, settings, currentTime }) => {
      const weekday = (new Date(currentTime).getDay() + 1) % 7;
      expect(listTimesOnWeekday(requests, weekday)).toEqual(listReminderTimes(settings).sort());
    });
  });

  test('the rest of today is complete before the goal and empty after it', () => {
    assertProperty(({ requests, settings, currentTime, isGoalReached }) => {
      const isLater = (time: string) => time > toClockTime(currentTime);
      const expectedTimes = isGoalReached ? [] : listReminderTimes(settings).filter(isLater).sort();
      const times = listTimesOnWeekday(requests, new Date(currentTime).getDay());
      expect(times.filter(isLater)).toEqual(expectedTimes);
    });
  });
});
