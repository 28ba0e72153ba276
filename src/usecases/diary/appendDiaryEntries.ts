import { selectLastCreatedAt, upsertDiaryEntries } from '../../database/diaryRepository';
import { updateFoodsLastUsedAt } from '../../database/foodRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import {
  getDefaultStatus,
  type DiaryEntry,
  type EntryStatus,
  type MealSlot,
} from '../../domain/diary/diaryEntry';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';

export interface EntryDestination extends MealSlot {
  /** Defaults to `planned` on a future date and `eaten` otherwise. */
  status?: EntryStatus;
}

/**
 * Stores one new entry for each of `snapshots`, after the existing entries of the day, and sets
 * `lastUsedAt` of their foods.
 */
export async function appendDiaryEntries(
  transaction: SqlExecutor,
  { clock, generateId }: Pick<StorageServices, 'clock' | 'generateId'>,
  snapshots: readonly FoodSnapshot[],
  { date, meal, status }: EntryDestination,
): Promise<DiaryEntry[]> {
  const lastCreatedAt = await selectLastCreatedAt(transaction, date);
  const firstCreatedAt = Math.max(clock.getTime(), lastCreatedAt + 1);
  const entries = snapshots.map((snapshot, index) => ({
    ...snapshot,
    id: generateId(),
    date,
    meal,
    status: status ?? getDefaultStatus(date, getToday(clock)),
    createdAt: firstCreatedAt + index,
  }));
  await upsertDiaryEntries(transaction, entries);
  const foodIds = snapshots.flatMap(({ serving }) => (serving ? [serving.foodId] : []));
  await updateFoodsLastUsedAt(transaction, foodIds, clock.getTime());
  return entries;
}
