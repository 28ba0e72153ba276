import { insertSavedMeals } from '../../database/savedMealRepository';
import type { SavedMeal } from '../../domain/diary/savedMeal';
import type { StorageServices } from '../../services/services';

/** Stores `savedMeal` and its items in one transaction. */
export function saveMeal({ database }: StorageServices, savedMeal: SavedMeal): Promise<void> {
  return database.runTransaction((transaction) => insertSavedMeals(transaction, [savedMeal]));
}
