import type { ClockTime } from './clockTime';
import { listReminderTimes } from './reminderSchedule';
import type { ReminderSettings } from './reminderSettings';

export interface NextReminder {
  time: ClockTime;
  isTomorrow: boolean;
}

export function findNextReminder(
  settings: ReminderSettings,
  isGoalReached: boolean,
  currentClockTime: ClockTime,
): NextReminder {
  const times = listReminderTimes(settings).sort();
  const timeToday = isGoalReached ? undefined : times.find((time) => time > currentClockTime);
  const [earliestTime = settings.startTime] = times;
  return { time: timeToday ?? earliestTime, isTomorrow: timeToday === undefined };
}
