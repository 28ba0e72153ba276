import type { LocalDate } from '../../domain/dates/localDate';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { MEALS, type Meal } from '../../domain/diary/meal';
import type { StorageServices } from '../../services/services';
import { appendDiaryEntries } from './appendDiaryEntries';

export interface CopyEntriesInput {
  entries: readonly DiaryEntry[];
  dates: readonly LocalDate[];
  /** The meal of every copy. Without it, each copy keeps the meal of its entry. */
  targetMeal?: Meal;
}

/** Appends a copy of `entries` to each of `dates`, in one transaction. Resolves to the copies. */
export function copyEntries(
  services: StorageServices,
  { entries, dates, targetMeal }: CopyEntriesInput,
): Promise<DiaryEntry[]> {
  return services.database.runTransaction(async (transaction) => {
    const copies: DiaryEntry[] = [];
    for (const meal of MEALS) {
      const snapshots = entries.filter((entry) => (targetMeal ?? entry.meal) === meal);
      if (snapshots.length === 0) continue;
      for (const date of dates) {
        copies.push(
          ...(await appendDiaryEntries(transaction, services, snapshots, { date, meal })),
        );
      }
    }
    return copies;
  });
}
