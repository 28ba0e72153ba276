import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../../dates/localDate';

/** A number of days, or the whole history. */
export type ChartPeriod = 30 | 90 | 365 | 'all';

/** Starts no earlier than the history, so that a new user's entries fill the chart. */
export function getPeriodStartDate(
  period: ChartPeriod,
  firstEntryDate: LocalDate,
  endDate: LocalDate,
): LocalDate {
  // The minimum keeps the date axis from having zero length.
  const historyDayCount = Math.max(DAYS_PER_WEEK, countDaysBetween(firstEntryDate, endDate) + 1);
  const dayCount = period === 'all' ? historyDayCount : Math.min(period, historyDayCount);
  return addDays(endDate, 1 - dayCount);
}
