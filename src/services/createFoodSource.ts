import type { FoodCatalog } from '../database/catalog/foodCatalog';
import {
  selectFoodsById,
  selectOwnFoodNames,
  selectUsedCatalogIds,
} from '../database/foodHistoryRepository';
import type { SqlExecutor } from '../database/sqlConnection';
import { createCatalogFood } from '../domain/food/catalogFood';
import { mergeStoredFood } from '../domain/food/mergeStoredFood';
import type { FoodMatch } from '../domain/search/foodMatch';
import { rankFoods, type OwnFoodCandidate } from '../domain/search/rankFoods';
import { createSearchName, type SearchName } from '../domain/search/searchName';
import { createSearchTerms, equalsTerms, type SearchTerm } from '../domain/search/searchTerm';
import { correctTerm, listSpellingVariants } from '../domain/search/spelling';
import type { FoodSource } from './foodSource';

const HISTORY_FOOD_COUNT = 150;

const EMPTY_CATALOG: FoodCatalog = {
  waitUntilReady: async () => {},
  findCandidates: async () => [],
  findFoodsById: async () => [],
  findTokensByPrefix: async () => [],
};

/** Searches the foods in the user's `database` and in `catalog`. Without it, only own foods. */
export function createFoodSource(database: SqlExecutor, catalog = EMPTY_CATALOG): FoodSource {
  // Every keystroke compares all own foods, and tokenizing them is most of that work.
  const searchNameCache = new Map<string, SearchName>();

  async function listOwnFoods(): Promise<OwnFoodCandidate[]> {
    return (await selectOwnFoodNames(database)).map(({ id, remoteId, name }) => {
      const searchName = searchNameCache.get(name) ?? createSearchName(name);
      searchNameCache.set(name, searchName);
      return { id, remoteId, name: searchName };
    });
  }

  async function findMatches(
    terms: readonly SearchTerm[],
    ownFoods: readonly OwnFoodCandidate[],
  ): Promise<FoodMatch[]> {
    const usedCatalogIds = await selectUsedCatalogIds(database, HISTORY_FOOD_COUNT);
    const correctedIds = ownFoods.flatMap((food) => food.remoteId ?? []);
    const catalogFoods = await catalog.findCandidates(terms, [...usedCatalogIds, ...correctedIds]);
    const rankedFoods = rankFoods({ ownFoods, catalogFoods, usedCatalogIds }, terms);
    const storedFoods = await selectFoodsById(
      database,
      rankedFoods.map(({ foodId }) => foodId),
    );
    return rankedFoods.flatMap(({ foodId, catalogFood, names, isPersonal }) => {
      const storedFood = storedFoods.get(foodId) ?? null;
      const food = catalogFood === null ? storedFood : mergeStoredFood(catalogFood, storedFood);
      const isExact = names.some((name) => equalsTerms(name.tokens, terms));
      return food === null ? [] : { food, names, isPersonal, isExact };
    });
  }

  async function correctTerms(
    terms: readonly SearchTerm[],
    ownFoods: readonly OwnFoodCandidate[],
  ): Promise<SearchTerm[]> {
    const catalogTokens = await catalog.findTokensByPrefix(terms.flatMap(listSpellingVariants));
    const ownTokens = ownFoods.flatMap((food) => food.name.tokens);
    const vocabulary = [...new Set([...catalogTokens, ...ownTokens])];
    return terms.map((term) => correctTerm(term, vocabulary));
  }

  return {
    waitUntilReady: () => catalog.waitUntilReady(),

    async searchFoods(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return [];
      const ownFoods = await listOwnFoods();
      const matches = await findMatches(terms, ownFoods);
      if (matches.length > 0) return matches;

      const correctedTerms = await correctTerms(terms, ownFoods);
      const hasCorrection = correctedTerms.some((term, index) => term !== terms[index]);
      return hasCorrection ? findMatches(correctedTerms, ownFoods) : [];
    },

    async hasFoodName(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return false;
      const ownNames = (await listOwnFoods()).map((food) => food.name);
      const catalogNames = (await catalog.findCandidates(terms, [])).flatMap((food) => food.names);
      return [...ownNames, ...catalogNames].some((name) => equalsTerms(name.tokens, terms));
    },

    async listCatalogFoods(catalogIds) {
      await catalog.waitUntilReady();
      return (await catalog.findFoodsById(catalogIds)).map(createCatalogFood);
    },
  };
}
