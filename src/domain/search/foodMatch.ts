import type { Food } from '../food/food';
import type { SearchName } from './searchName';

export interface FoodMatch {
  food: Food;
  /** The name of the food, then its aliases. */
  names: readonly SearchName[];
  /** True for an own food, and for a recently logged food whose name matches. */
  isPersonal: boolean;
  /** True when the query is a whole name or alias of the food. */
  isExact: boolean;
}
