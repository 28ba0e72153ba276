import type { FoodCatalog } from '../../database/catalog/foodCatalog';
import type { SqlExecutor } from '../../database/sqlConnection';
import { createCatalogFood } from '../../domain/food/catalogFood';
import type { CatalogCandidate } from '../../domain/search/catalogEntry';
import type { FoodMatch } from '../../domain/search/foodMatch';
import { restoreServing } from '../../domain/search/loggedServing';
import { prefilterFoods } from '../../domain/search/personalFoods';
import { rankFoods } from '../../domain/search/rankFoods';
import { hasExactName } from '../../domain/search/searchName';
import { createSearchTerms, type SearchTerm } from '../../domain/search/searchTerm';
import { correctTerm } from '../../domain/search/spelling';
import type { FoodSource } from '../foodSource';
import { createPersonalIndexReader, type PersonalIndex } from './personalIndex';

const EMPTY_CATALOG: FoodCatalog = {
  waitUntilReady: async () => {},
  findCandidates: async () => [],
  findFoodsById: async () => [],
  getVocabulary: () => '',
};

function createMatches(
  index: PersonalIndex,
  candidates: readonly CatalogCandidate[],
  terms: readonly SearchTerm[],
): FoodMatch[] {
  return rankFoods(index, candidates, terms).map(({ food, names, gramsPerMl, isPersonal }) => ({
    food,
    names,
    gramsPerMl,
    isPersonal,
    terms,
    isExact: hasExactName(names, terms),
    lastServing: restoreServing(food, index.lastServings.get(food.id)),
  }));
}

/** Searches the foods in the user's `database` and in `catalog`. Without it, only own foods. */
export function createFoodSource(database: SqlExecutor, catalog = EMPTY_CATALOG): FoodSource {
  const readPersonalIndex = createPersonalIndexReader(database, catalog);

  /** The two databases have separate connections, so their queries overlap. */
  function readSources(terms: readonly SearchTerm[]): Promise<[PersonalIndex, CatalogCandidate[]]> {
    return Promise.all([readPersonalIndex(), catalog.findCandidates(terms)]);
  }

  return {
    waitUntilReady: () => catalog.waitUntilReady(),

    async preloadIndex() {
      await catalog.waitUntilReady();
      await readPersonalIndex();
    },

    async searchFoods(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return [];
      const [index, candidates] = await readSources(terms);
      const matches = createMatches(index, candidates, terms);
      if (matches.length > 0) return matches;

      const ownTokenText = index.ownFoods.map((food) => food.tokenText).join(' ');
      const vocabulary = `${catalog.getVocabulary()} ${ownTokenText} `;
      const correctedTerms = terms.map((term) => correctTerm(term, vocabulary));
      if (correctedTerms.every((term) => terms.includes(term))) return [];
      return createMatches(index, await catalog.findCandidates(correctedTerms), correctedTerms);
    },

    async hasFoodName(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return false;
      const [{ ownFoods }, candidates] = await readSources(terms);
      const foods = [...prefilterFoods(ownFoods, terms), ...candidates];
      return foods.some(({ names }) => hasExactName(names, terms));
    },

    async listCatalogFoods(catalogIds) {
      await catalog.waitUntilReady();
      return (await catalog.findFoodsById(catalogIds)).map(createCatalogFood);
    },
  };
}
