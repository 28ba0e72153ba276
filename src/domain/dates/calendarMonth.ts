import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from './localDate';

const MAX_WEEKS_PER_MONTH = 6;

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the first day of the month that is `monthCount` months after that of `date`. */
export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  const monthStart = new Date(getMonthStart(date));
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
  return monthStart.toISOString().slice(0, 10);
}

/** Returns 6 full weeks that cover the month of `date`, so every month has the same grid size. */
export function listMonthWeeks(date: LocalDate, firstWeekday: number): LocalDate[][] {
  const gridStart = getWeekStart(getMonthStart(date), firstWeekday);
  const dates = listDates(gridStart, MAX_WEEKS_PER_MONTH * DAYS_PER_WEEK);
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
