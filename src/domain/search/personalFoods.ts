import { createCatalogFood } from '../food/catalogFood';
import type { Food } from '../food/food';
import { mergeStoredFood } from '../food/mergeStoredFood';
import type { CatalogCandidate } from './catalogEntry';
import type { SearchableFood } from './foodMatch';
import { createSearchName } from './searchName';
import { getSharedPrefix, type SearchTerm } from './searchTerm';

export interface PersonalFood extends SearchableFood {
  /** Every token of `names`, joined by spaces. */
  tokenText: string;
}

/** Each list has the most recently used food first. */
export interface PersonalFoods {
  ownFoods: readonly PersonalFood[];
  /** Catalog foods with their current values and the user's own portions. */
  historyFoods: readonly PersonalFood[];
  /** By catalog id: the history food, or the own food that corrects and replaces it. */
  foodsByCatalogId: ReadonlyMap<string | null, Food>;
}

function createPersonalFood(food: SearchableFood): PersonalFood {
  return { ...food, tokenText: food.names.flatMap((name) => name.tokens).join(' ') };
}

/**
 * `customizedFoods` are the own foods and the catalog foods that have an own portion. `candidates`
 * are the catalog foods that the user has logged, corrected or given a portion.
 */
export function createPersonalFoods(
  customizedFoods: readonly Food[],
  candidates: readonly CatalogCandidate[],
): PersonalFoods {
  const storedFoods = new Map(customizedFoods.map((food) => [food.id, food]));
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const ownFoods = customizedFoods
    .filter((food) => food.source === 'user')
    .map((food) => {
      const original = candidatesById.get(food.remoteId ?? '');
      const names = [createSearchName(food.name), ...(original?.names ?? [])];
      return createPersonalFood({ food, names, gramsPerMl: original?.gramsPerMl ?? null });
    });
  const replacedIds = new Set(ownFoods.map(({ food }) => food.remoteId));
  const historyFoods = candidates
    .filter(({ id }) => !replacedIds.has(id))
    .map((candidate) => {
      const catalogFood = createCatalogFood(candidate);
      const food = mergeStoredFood(catalogFood, storedFoods.get(catalogFood.id) ?? null);
      return createPersonalFood({ food, names: candidate.names, gramsPerMl: candidate.gramsPerMl });
    });
  const foodsByCatalogId = new Map(
    [...ownFoods, ...historyFoods].map(({ food }) => [food.remoteId, food]),
  );
  return { ownFoods, historyFoods, foodsByCatalogId };
}

/** Discards most of the `foods` that cannot match, much faster than a comparison of tokens. */
export function prefilterFoods(
  foods: readonly PersonalFood[],
  terms: readonly SearchTerm[],
): readonly PersonalFood[] {
  const [term] = terms;
  if (term === undefined) return foods;
  const sharedPrefix = getSharedPrefix(term);
  return foods.filter((food) => food.tokenText.includes(sharedPrefix));
}
