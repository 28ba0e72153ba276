import { selectFood, upsertFood } from '../../database/foodRepository';
import type { Food, FoodPortion, Portion } from '../../domain/food/food';
import { mergeStoredFood } from '../../domain/food/mergeStoredFood';
import type { StorageServices } from '../../services/services';

export interface CustomPortionInput {
  food: Food;
  portion: Portion;
}

export interface AddCustomPortionInput extends CustomPortionInput {
  /** The index in `food.portions`. Defaults to the end. */
  index?: number;
}

/** Copies a catalog food into the user's data if it is not stored yet. */
function updatePortions(
  { database }: StorageServices,
  food: Food,
  transformPortions: (portions: FoodPortion[]) => FoodPortion[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const currentFood = mergeStoredFood(food, await selectFood(transaction, food.id));
    const portions = transformPortions(currentFood.portions);
    await upsertFood(transaction, { ...currentFood, portions });
  });
}

export function addCustomPortion(
  services: StorageServices,
  { food, portion, index = Infinity }: AddCustomPortionInput,
): Promise<void> {
  return updatePortions(services, food, (portions) => [
    ...portions.slice(0, index),
    { ...portion, isCustom: true },
    ...portions.slice(index),
  ]);
}

export function removeCustomPortion(
  services: StorageServices,
  { food, portion }: CustomPortionInput,
): Promise<void> {
  return updatePortions(services, food, (portions) =>
    portions.filter(({ id }) => id !== portion.id),
  );
}
