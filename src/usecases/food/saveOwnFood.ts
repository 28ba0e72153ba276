import { upsertFood } from '../../database/foodRepository';
import type { Food } from '../../domain/food/food';
import { createOwnFood, type FoodDraft } from '../../domain/food/ownFood';
import type { StorageServices } from '../../services/services';

export interface SaveOwnFoodInput {
  draft: FoodDraft;
  /** The own or catalog food that was edited. Undefined for a new food. */
  originalFood?: Food;
}

export async function saveOwnFood(
  { database, generateId }: StorageServices,
  { draft, originalFood }: SaveOwnFoodInput,
): Promise<Food> {
  const food = createOwnFood(draft, originalFood, generateId);
  await database.runTransaction((transaction) => upsertFood(transaction, food));
  return food;
}
