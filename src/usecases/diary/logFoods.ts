import { selectFood, upsertFood } from '../../database/foodRepository';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { createFoodSnapshot, type FoodSnapshot } from '../../domain/diary/foodSnapshot';
import type { Food } from '../../domain/food/food';
import { mergeStoredFood } from '../../domain/food/mergeStoredFood';
import type { Serving } from '../../domain/food/serving';
import type { StorageServices } from '../../services/services';
import { appendDiaryEntries, type EntryDestination } from './appendDiaryEntries';

export interface LogFoodsInput extends EntryDestination {
  items: readonly { food: Food; serving: Serving }[];
}

export interface LogSnapshotsInput extends EntryDestination {
  snapshots: readonly FoodSnapshot[];
}

/** Adds entries and stores their foods, which copies a catalog food into the user's data. */
export function logFoods(services: StorageServices, input: LogFoodsInput): Promise<DiaryEntry[]> {
  return services.database.runTransaction(async (transaction) => {
    for (const { food } of input.items) {
      await upsertFood(transaction, mergeStoredFood(food, await selectFood(transaction, food.id)));
    }
    const snapshots = input.items.map(({ food, serving }) => createFoodSnapshot(food, serving));
    return appendDiaryEntries(transaction, services, snapshots, input);
  });
}

/** Adds entries from finished snapshots: a quick add, a saved meal or a copied meal. */
export function logSnapshots(
  services: StorageServices,
  input: LogSnapshotsInput,
): Promise<DiaryEntry[]> {
  return services.database.runTransaction((transaction) =>
    appendDiaryEntries(transaction, services, input.snapshots, input),
  );
}
