import type { FoodCatalog } from '../../database/catalog/foodCatalog';
import type { SqlExecutor } from '../../database/sqlConnection';
import { createCatalogFood } from '../../domain/food/catalogFood';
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
  readVocabulary: async () => '',
};

/** Searches the foods in the user's `database` and in `catalog`. Without it, only own foods. */
export function createFoodSource(database: SqlExecutor, catalog = EMPTY_CATALOG): FoodSource {
  const readPersonalIndex = createPersonalIndexReader(database, catalog);

  async function findMatches(
    terms: readonly SearchTerm[],
    index: PersonalIndex,
  ): Promise<FoodMatch[]> {
    const candidates = await catalog.findCandidates(terms);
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

  async function correctTerms(
    terms: readonly SearchTerm[],
    { ownFoods }: PersonalIndex,
  ): Promise<SearchTerm[]> {
    const tokenTexts = [await catalog.readVocabulary(), ...ownFoods.map((food) => food.tokenText)];
    const vocabulary = ` ${tokenTexts.join(' ')} `;
    return terms.map((term) => correctTerm(term, vocabulary));
  }

  return {
    waitUntilReady: () => catalog.waitUntilReady(),

    async searchFoods(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return [];
      const index = await readPersonalIndex();
      const matches = await findMatches(terms, index);
      if (matches.length > 0) return matches;

      const correctedTerms = await correctTerms(terms, index);
      const hasCorrection = correctedTerms.some((term) => !terms.includes(term));
      return hasCorrection ? findMatches(correctedTerms, index) : [];
    },

    async hasFoodName(text) {
      await catalog.waitUntilReady();
      const terms = createSearchTerms(text);
      if (terms.length === 0) return false;
      const { ownFoods } = await readPersonalIndex();
      const foods = [...prefilterFoods(ownFoods, terms), ...(await catalog.findCandidates(terms))];
      return foods.some(({ names }) => hasExactName(names, terms));
    },

    async listCatalogFoods(catalogIds) {
      await catalog.waitUntilReady();
      return (await catalog.findFoodsById(catalogIds)).map(createCatalogFood);
    },
  };
}
