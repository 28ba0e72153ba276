import type { Food } from './food';

/**
 * Returns the current form of `food`, given its row in the user's database. An own food is its
 * stored row. A catalog food keeps the values of `food` and gains the stored custom portions.
 */
export function mergeStoredFood(food: Food, storedFood: Food | null): Food {
  if (storedFood === null) return food;
  if (food.source === 'user') return storedFood;
  return {
    ...food,
    lastUsedAt: storedFood.lastUsedAt,
    portions: [
      ...food.portions.filter((portion) => !portion.isCustom),
      ...storedFood.portions.filter((portion) => portion.isCustom),
    ],
  };
}
