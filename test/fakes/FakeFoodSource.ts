import type { SqlDatabase } from '../../src/database/sqlDatabase';
import { createCatalogEntry, type CatalogCsvRow } from '../../src/domain/search/catalogEntry';
import { containsTerms } from '../../src/domain/search/searchTerm';
import { createFoodSource } from '../../src/services/search/createFoodSource';
import type { FoodSource } from '../../src/services/foodSource';

/** The real search over the own foods in `database` and a catalog of fixed `rows` in memory. */
export function createTestFoodSource(
  database: SqlDatabase,
  rows: readonly CatalogCsvRow[] = [],
): FoodSource {
  const entries = rows.map(createCatalogEntry);
  return createFoodSource(database, {
    waitUntilReady: async () => {},
    findCandidates: async (terms) =>
      entries
        .filter((entry) => containsTerms([...entry.tiersByToken.keys()], terms))
        .map((entry) => entry.candidate),
    findFoodsById: async (catalogIds) =>
      catalogIds.flatMap(
        (id) => entries.find((entry) => entry.candidate.id === id)?.candidate ?? [],
      ),
    getVocabulary: () =>
      ` ${entries.flatMap((entry) => [...entry.tiersByToken.keys()]).join(' ')} `,
  });
}

export function createFailingFoodSource(): FoodSource {
  const rejectCall = () => Promise.reject(new Error('FoodSource is unavailable'));
  return {
    waitUntilReady: async () => {},
    preloadIndex: rejectCall,
    searchFoods: rejectCall,
    hasFoodName: rejectCall,
    listCatalogFoods: rejectCall,
  };
}
