import { createCatalogFood } from '../food/catalogFood';
import type { CatalogCandidate } from './catalogEntry';
import type { SearchableFood, RankedFood } from './foodMatch';
import { prefilterFoods, type PersonalFoods } from './personalFoods';
import { scoreMatch, scorePopularity, scoreRecency } from './ranking';
import { containsTerms, equalsTerms, type SearchTerm } from './searchTerm';

const MAX_OWN_FOOD_COUNT = 30;
const MAX_HISTORY_COUNT = 6;

function sortByScore<Item>(
  items: readonly Item[],
  calculateScore: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, score: calculateScore(item, index) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

function rankPersonalFoods(
  foods: readonly SearchableFood[],
  terms: readonly SearchTerm[],
  limit: number,
): RankedFood[] {
  return sortByScore(foods, ({ names }, index) => scoreMatch(names, terms) + scoreRecency(index))
    .slice(0, limit)
    .map(({ food, names, gramsPerMl }) => ({ food, names, gramsPerMl, isPersonal: true }));
}

/** Part of an alias is not enough: "milk" must not promote Porridge, alias "porridge with milk". */
function isNamedByTerms({ names }: SearchableFood, terms: readonly SearchTerm[]): boolean {
  return names.some(({ tokens }, index) =>
    index === 0 ? containsTerms(tokens, terms) : equalsTerms(tokens, terms),
  );
}

/** Orders the matches of `terms`: own foods, then logged foods, then the other `candidates`. */
export function rankFoods(
  { ownFoods, historyFoods, foodsByCatalogId }: PersonalFoods,
  candidates: readonly CatalogCandidate[],
  terms: readonly SearchTerm[],
): RankedFood[] {
  const ownMatches = prefilterFoods(ownFoods, terms).filter(({ names }) =>
    names.some(({ tokens }) => containsTerms(tokens, terms)),
  );
  const historyMatches = prefilterFoods(historyFoods, terms).filter((food) =>
    isNamedByTerms(food, terms),
  );
  const personalFoods = [
    ...rankPersonalFoods(ownMatches, terms, MAX_OWN_FOOD_COUNT),
    ...rankPersonalFoods(historyMatches, terms, MAX_HISTORY_COUNT),
  ];
  const listedFoods = new Set(personalFoods.map(({ food }) => food));
  const otherFoods = sortByScore(
    candidates,
    (candidate) => scoreMatch(candidate.names, terms) + scorePopularity(candidate),
  ).map((candidate) => ({
    food: foodsByCatalogId.get(candidate.id) ?? createCatalogFood(candidate),
    names: candidate.names,
    gramsPerMl: candidate.gramsPerMl,
    isPersonal: false,
  }));
  return [...personalFoods, ...otherFoods.filter(({ food }) => !listedFoods.has(food))];
}
