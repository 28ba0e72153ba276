import { createCatalogFood } from '../food/catalogFood';
import type { Food } from '../food/food';
import type { CatalogCandidate } from './catalogEntry';
import { scoreMatch, scorePopularity, scoreRecency } from './ranking';
import type { SearchName } from './searchName';
import { containsTerms, equalsTerms, type SearchTerm } from './searchTerm';

const MAX_OWN_FOOD_COUNT = 30;
const MAX_HISTORY_COUNT = 6;
const MAX_CATALOG_COUNT = 30;

export interface OwnFoodCandidate {
  id: string;
  /** The catalog food that this food corrects, and replaces in search. */
  remoteId: string | null;
  name: SearchName;
}

export interface SearchCandidates {
  /** Every own food, the most recently used first. */
  ownFoods: readonly OwnFoodCandidate[];
  /** The catalog foods that contain every term. */
  catalogFoods: readonly CatalogCandidate[];
  /** The most recently used first. */
  usedCatalogIds: readonly string[];
}

export interface RankedFood {
  foodId: string;
  /** Null for an own food. */
  catalogFood: Food | null;
  names: readonly SearchName[];
  isPersonal: boolean;
}

function selectHighestScoring<Item>(
  items: readonly Item[],
  limit: number,
  calculateScore: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, score: calculateScore(item, index) }))
    .sort((left, right) => right.score - left.score)
    .slice(0, limit)
    .map(({ item }) => item);
}

function rankOwnFoods(candidates: SearchCandidates, terms: readonly SearchTerm[]): RankedFood[] {
  const catalogNames = new Map(candidates.catalogFoods.map(({ id, names }) => [id, names]));
  const rankedFoods: RankedFood[] = [];
  for (const { id, remoteId, name } of candidates.ownFoods) {
    const replacedNames = remoteId === null ? undefined : catalogNames.get(remoteId);
    if (replacedNames === undefined && !containsTerms(name.tokens, terms)) continue;
    const names = [name, ...(replacedNames ?? [])];
    rankedFoods.push({ foodId: id, catalogFood: null, names, isPersonal: true });
  }
  return selectHighestScoring(
    rankedFoods,
    MAX_OWN_FOOD_COUNT,
    ({ names }, index) => scoreMatch(names, terms) + scoreRecency(index),
  );
}

/** Part of an alias is not enough: "milk" must not promote Porridge, alias "porridge with milk". */
function isNamedByTerms({ names }: CatalogCandidate, terms: readonly SearchTerm[]): boolean {
  return names.some(({ tokens }, index) =>
    index === 0 ? containsTerms(tokens, terms) : equalsTerms(tokens, terms),
  );
}

function createRankedFood(candidate: CatalogCandidate, isPersonal: boolean): RankedFood {
  const catalogFood = createCatalogFood(candidate);
  return { foodId: catalogFood.id, catalogFood, names: candidate.names, isPersonal };
}

/** Orders the matches of `terms`: own foods, then logged catalog foods, then the other ones. */
export function rankFoods(
  candidates: SearchCandidates,
  terms: readonly SearchTerm[],
): RankedFood[] {
  const { ownFoods, usedCatalogIds } = candidates;
  const replacedIds = new Set(ownFoods.map((food) => food.remoteId));
  const catalogFoods = candidates.catalogFoods.filter(({ id }) => !replacedIds.has(id));
  const historyFoods = selectHighestScoring(
    catalogFoods.filter((food) => usedCatalogIds.includes(food.id) && isNamedByTerms(food, terms)),
    MAX_HISTORY_COUNT,
    (food) => scoreMatch(food.names, terms) + scoreRecency(usedCatalogIds.indexOf(food.id)),
  );
  const otherFoods = selectHighestScoring(
    catalogFoods.filter((food) => !historyFoods.includes(food)),
    MAX_CATALOG_COUNT,
    (food) => scoreMatch(food.names, terms) + scorePopularity(food),
  );
  return [
    ...rankOwnFoods(candidates, terms),
    ...historyFoods.map((food) => createRankedFood(food, true)),
    ...otherFoods.map((food) => createRankedFood(food, false)),
  ];
}
