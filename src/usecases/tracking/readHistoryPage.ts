import { selectActivitiesInRange, selectActivityDates } from '../../database/activityRepository';
import { addDays, getWeekStart, type LocalDate } from '../../domain/dates/localDate';
import { groupByWeek, type ActivityWeek } from '../../domain/tracking/activityHistory';
import type { Services } from '../../services/services';

export const FIRST_PAGE_END_DATE: LocalDate = '9999-12-31';
const MIN_PAGE_SIZE = 15;

export interface HistoryPage {
  /** Newest first. */
  weeks: ActivityWeek[];
  /** Null on the last page. */
  nextEndDate: LocalDate | null;
}

/** Reads the latest saved activities up to `endDate` in whole weeks, so that totals are complete. */
export async function readHistoryPage(
  { database, locale }: Pick<Services, 'database' | 'locale'>,
  endDate: LocalDate,
): Promise<HistoryPage> {
  const dates = await selectActivityDates(database, endDate, MIN_PAGE_SIZE);
  const oldestDate = dates.at(-1);
  if (oldestDate === undefined) return { weeks: [], nextEndDate: null };

  const startDate = getWeekStart(oldestDate, locale.firstWeekday);
  const activities = await selectActivitiesInRange(database, startDate, endDate);
  return {
    weeks: groupByWeek(activities, locale.firstWeekday),
    nextEndDate: dates.length < MIN_PAGE_SIZE ? null : addDays(startDate, -1),
  };
}
