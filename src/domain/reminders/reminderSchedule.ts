import { addDays, DAYS_PER_WEEK, getWeekday, listDates, toLocalDate } from '../dates/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toClockTime,
  toMinuteOfDay,
  type ClockTime,
} from './clockTime';
import type { ReminderSettings } from './reminderSettings';

/** A repeating notification. Scheduling it replaces a pending request with the same `id`. */
export interface ReminderRequest {
  id: string;
  time: ClockTime;
  /** 0 for Sunday to 6 for Saturday repeats weekly; null repeats daily. */
  weekday: number | null;
}

export interface ScheduleInputs {
  settings: ReminderSettings;
  isGoalReached: boolean;
  /** Epoch milliseconds. */
  currentTime: number;
}

/** Returns the times of one day's reminders, from `startTime` to at most `endTime`. */
export function listReminderTimes(settings: ReminderSettings): ClockTime[] {
  const startMinute = toMinuteOfDay(settings.startTime);
  const windowMin =
    (toMinuteOfDay(settings.endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return Array.from({ length: Math.floor(windowMin / settings.intervalMin) + 1 }, (_, index) =>
    fromMinuteOfDay(startMinute + index * settings.intervalMin),
  );
}

/**
 * Returns the requests that must be pending, at most `capacity`, in order of priority.
 *
 * A daily trigger cannot skip a day, and no app code runs at midnight. So once the goal is reached,
 * each of today's remaining times becomes a weekly trigger for tomorrow, and for as many of the 5
 * days after it as `capacity` allows.
 */
export function calculateReminderSchedule(
  { settings, isGoalReached, currentTime }: ScheduleInputs,
  capacity: number,
): ReminderRequest[] {
  if (!settings.enabled) return [];
  const tomorrow = addDays(toLocalDate(currentTime), 1);
  const currentClockTime = toClockTime(currentTime);
  const times = listReminderTimes(settings);
  const skippedTimes = isGoalReached ? times.filter((time) => time > currentClockTime) : [];

  // The daily request and tomorrow's share an id, so that one replaces the other atomically.
  // The ids of the same time on later days start with that id.
  const primaryRequests = times.map((time) => ({
    id: `water-${time}`,
    time,
    weekday: skippedTimes.includes(time) ? getWeekday(tomorrow) : null,
  }));
  const laterWeekdays = listDates(addDays(tomorrow, 1), DAYS_PER_WEEK - 2).map(getWeekday);
  const laterRequests = laterWeekdays.flatMap((weekday) =>
    skippedTimes.map((time) => ({ id: `water-${time}-weekday-${weekday}`, time, weekday })),
  );
  return [...primaryRequests, ...laterRequests].slice(0, capacity);
}
