import type { Food } from '../domain/food/food';
import type { FoodMatch } from '../domain/search/foodMatch';

/** The user's own foods and the bundled catalog. Every method waits for `waitUntilReady`. */
export interface FoodSource {
  /** Takes a few seconds on the first launch, while the catalog is imported. */
  waitUntilReady: () => Promise<void>;
  /** Reads the user's foods into memory, which the first search after a write does otherwise. */
  preloadIndex: () => Promise<void>;
  /** Returns the foods that contain every word of `text`, allowing for typos, the best first. */
  searchFoods: (text: string) => Promise<FoodMatch[]>;
  /** Whether `text` is the whole name or an alias of a food. */
  hasFoodName: (text: string) => Promise<boolean>;
  /** Returns the foods in the order of `catalogIds`. Omits an id that the catalog lacks. */
  listCatalogFoods: (catalogIds: readonly string[]) => Promise<Food[]>;
}
