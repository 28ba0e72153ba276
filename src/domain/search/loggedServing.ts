import type { BaseUnit, Food } from '../food/food';
import { isUnitPortion, type Serving } from '../food/serving';

/** The serving of a diary entry, as it was when the entry was saved. */
export interface LoggedServing {
  foodId: string;
  portionId: string;
  portionLabel: string;
  portionAmount: number;
  quantity: number;
  baseUnit: BaseUnit;
}

/** Applies `loggedServing` to the current `food`. Null when the food no longer has that portion. */
export function restoreServing(
  food: Food,
  loggedServing: LoggedServing | undefined,
): Serving | null {
  if (loggedServing?.baseUnit !== food.baseUnit) return null;
  const { portionId, portionLabel, portionAmount, quantity } = loggedServing;
  const loggedPortion = { id: portionId, label: portionLabel, amount: portionAmount };
  const portion = isUnitPortion(loggedPortion)
    ? loggedPortion
    : (food.portions.find(({ id }) => id === portionId) ??
      food.portions.find(({ label }) => label === portionLabel));
  return portion === undefined ? null : { portion, quantity };
}
