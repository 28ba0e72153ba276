import fc from 'fast-check';
import { fromMinuteOfDay, MINUTES_PER_DAY } from '../src/domain/reminders/clockTime';
import {
  INTERVAL_MIN_RANGE,
  type ReminderSettings,
} from '../src/domain/reminders/reminderSettings';

/** Every valid enabled setting. The shortest interval, which tests the limits, is more frequent. */
export const settingsArbitrary = fc
  .record({
    intervalMin: fc.oneof(fc.constant(INTERVAL_MIN_RANGE.min), fc.integer(INTERVAL_MIN_RANGE)),
    startMinute: fc.nat(MINUTES_PER_DAY - 1),
    windowMin: fc.integer({ min: 1, max: MINUTES_PER_DAY - 1 }),
  })
  .map(({ intervalMin, startMinute, windowMin }): ReminderSettings => ({
    enabled: true,
    intervalMin,
    startTime: fromMinuteOfDay(startMinute),
    endTime: fromMinuteOfDay(startMinute + windowMin),
    scheduledIds: [],
  }));

/** Epoch milliseconds in 2027. */
export const timestampArbitrary = fc.integer({
  min: Date.parse('2027-01-01'),
  max: Date.parse('2028-01-01'),
});
