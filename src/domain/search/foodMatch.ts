import type { Food } from '../food/food';
import type { Serving } from '../food/serving';
import type { SearchName } from './searchName';
import type { SearchTerm } from './searchTerm';

export interface SearchableFood {
  food: Food;
  /** The name of the food, then its aliases. */
  names: readonly SearchName[];
  /** The density of a catalog drink, and null for any other food. */
  gramsPerMl: number | null;
}

export interface RankedFood extends SearchableFood {
  /** True for an own food, and for a recently logged food whose name matches. */
  isPersonal: boolean;
}

export interface FoodMatch extends RankedFood {
  /** The terms that found the food, after any spelling correction. */
  terms: readonly SearchTerm[];
  /** True when `terms` are a whole name or alias of the food. */
  isExact: boolean;
  lastServing: Serving | null;
}
