import type { CatalogCandidate } from '../../domain/search/catalogEntry';
import type { SearchTerm } from '../../domain/search/searchTerm';
import type { SqlConnection } from '../sqlConnection';
import { createSqlDatabase } from '../sqlDatabase';
import { CATALOG_MIGRATIONS } from './catalogMigrations';
import { selectCandidates, selectCatalogFoodsById, selectVocabulary } from './catalogRepository';
import { importCatalog, type CatalogAsset } from './importCatalog';

/** The bundled foods. Await `waitUntilReady` before any lookup. */
export interface FoodCatalog {
  /** Resolves once the catalog is imported. After a failed import, it starts another. */
  waitUntilReady: () => Promise<void>;
  findCandidates: (terms: readonly SearchTerm[]) => Promise<CatalogCandidate[]>;
  findFoodsById: (catalogIds: readonly string[]) => Promise<CatalogCandidate[]>;
  /** Returns every token of the catalog, joined by spaces. */
  readVocabulary: () => Promise<string>;
}

/** Opens the catalog database and starts to import `asset` in the background. */
export function openFoodCatalog(
  openConnection: () => Promise<SqlConnection>,
  asset: CatalogAsset,
): FoodCatalog {
  const database = createSqlDatabase(openConnection, CATALOG_MIGRATIONS);
  let importPromise: Promise<void> | null = null;

  function waitUntilReady(): Promise<void> {
    importPromise ??= importCatalog(database, asset).catch((error: unknown) => {
      importPromise = null;
      throw error;
    });
    return importPromise;
  }

  waitUntilReady().catch((error: unknown) => console.warn('The catalog import failed', error));
  return {
    waitUntilReady,
    findCandidates: (terms) => selectCandidates(database, terms),
    findFoodsById: (catalogIds) => selectCatalogFoodsById(database, catalogIds),
    readVocabulary: () => selectVocabulary(database),
  };
}
