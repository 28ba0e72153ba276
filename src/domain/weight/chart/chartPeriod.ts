import { addDays, DAYS_PER_WEEK, type LocalDate } from '../../dates/localDate';

/** A number of days, or the whole history. */
export type ChartPeriod = 30 | 90 | 365 | 'all';

/** The whole history covers at least a week, so that the date axis never has zero length. */
export function getPeriodStartDate(
  period: ChartPeriod,
  firstEntryDate: LocalDate,
  endDate: LocalDate,
): LocalDate {
  if (period !== 'all') return addDays(endDate, 1 - period);
  const weekStartDate = addDays(endDate, 1 - DAYS_PER_WEEK);
  return firstEntryDate < weekStartDate ? firstEntryDate : weekStartDate;
}
