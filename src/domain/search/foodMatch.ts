import type { Food } from '../food/food';
import type { Serving } from '../food/serving';
import type { SearchName } from './searchName';

export interface NamedFood {
  food: Food;
  /** The name of the food, then its aliases. */
  names: readonly SearchName[];
}

export interface RankedFood extends NamedFood {
  /** True for an own food, and for a recently logged food whose name matches. */
  isPersonal: boolean;
}

export interface FoodMatch extends RankedFood {
  /** True when the query is a whole name or alias of the food. */
  isExact: boolean;
  lastServing: Serving | null;
}
