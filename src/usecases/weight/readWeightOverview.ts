import type { SqlExecutor } from '../../database/sqlConnection';
import {
  selectFirstWeightEntry,
  selectLatestWeightEntry,
  selectWeightEntriesInRange,
  selectWeightEntriesUntil,
} from '../../database/weightRepository';
import { addDays, type LocalDate } from '../../domain/dates/localDate';
import { getWindowStartDate } from '../../domain/weight/movingAverage';
import { MAX_CHANGE_DAY_COUNT } from '../../domain/weight/weightChange';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { calculateWeightRate, type WeightRate } from '../../domain/weight/weightRate';

export const LISTED_ENTRY_COUNT = 5;

export interface WeightOverview {
  /** Today, or the latest entry's date when westward travel has put that in the future. */
  endDate: LocalDate;
  firstEntry: WeightEntry;
  latestEntry: WeightEntry;
  /** The latest entry on or before the date on which the goal was set, else the first entry. */
  startEntry: WeightEntry;
  /** The entries behind the averages of the last 90 days, oldest first. */
  trendEntries: WeightEntry[];
  /** Newest first, with one more than `LISTED_ENTRY_COUNT` for the change of the last row. */
  newestEntries: WeightEntry[];
  rate: WeightRate | null;
}

/** Reads a bounded number of rows, whatever the history's length. Returns null without entries. */
export async function readWeightOverview(
  executor: SqlExecutor,
  goalSetDate: LocalDate,
  today: LocalDate,
): Promise<WeightOverview | null> {
  const firstEntry = await selectFirstWeightEntry(executor);
  const latestEntry = await selectLatestWeightEntry(executor);
  if (firstEntry === null || latestEntry === null) return null;

  const endDate = latestEntry.date > today ? latestEntry.date : today;
  const startDate = getWindowStartDate(addDays(endDate, -MAX_CHANGE_DAY_COUNT));
  const trendEntries = await selectWeightEntriesInRange(executor, { startDate, endDate });
  const newestEntries = await selectWeightEntriesUntil(executor, endDate, LISTED_ENTRY_COUNT + 1);
  const [startEntry = firstEntry] = await selectWeightEntriesUntil(executor, goalSetDate, 1);
  const rate = calculateWeightRate(trendEntries, endDate);
  return { endDate, firstEntry, latestEntry, startEntry, trendEntries, newestEntries, rate };
}
