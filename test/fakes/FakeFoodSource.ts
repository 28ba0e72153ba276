import type { SqlDatabase } from '../../src/database/sqlDatabase';
import { createCatalogEntry, type CatalogCsvRow } from '../../src/domain/search/catalogEntry';
import { containsTerms } from '../../src/domain/search/searchTerm';
import { createFoodSource } from '../../src/services/createFoodSource';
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
        .filter((entry) => containsTerms([...entry.nameTokens, ...entry.descriptionTokens], terms))
        .map((entry) => entry.candidate),
    findFoodsById: async (catalogIds) =>
      entries.map((entry) => entry.candidate).filter(({ id }) => catalogIds.includes(id)),
    findTokensByPrefix: async (prefixes) =>
      entries
        .flatMap((entry) => entry.nameTokens)
        .filter((token) => prefixes.some((prefix) => token.startsWith(prefix))),
  });
}

export function createFailingFoodSource(): FoodSource {
  const rejectCall = () => Promise.reject(new Error('FoodSource is unavailable'));
  return {
    waitUntilReady: async () => {},
    searchFoods: rejectCall,
    hasFoodName: rejectCall,
    listCatalogFoods: rejectCall,
  };
}
