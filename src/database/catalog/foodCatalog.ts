import type { CatalogCandidate } from '../../domain/search/catalogEntry';
import type { SearchTerm } from '../../domain/search/searchTerm';
import { isKnownTerm } from '../../domain/search/spelling';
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
  /** Returns every token of the catalog, with a space on each side. */
  getVocabulary: () => string;
}

/** Opens the catalog database and starts to import `asset` in the background. */
export function openFoodCatalog(
  openConnection: () => Promise<SqlConnection>,
  asset: CatalogAsset,
): FoodCatalog {
  const database = createSqlDatabase(openConnection, CATALOG_MIGRATIONS);
  let loadPromise: Promise<void> | null = null;
  let vocabulary = '';

  async function loadCatalog(): Promise<void> {
    await importCatalog(database, asset);
    vocabulary = ` ${await selectVocabulary(database)} `;
  }

  /** A term that no food has, such as a typo or `137g`, needs no SQL query. */
  async function findCandidates(terms: readonly SearchTerm[]): Promise<CatalogCandidate[]> {
    const areTermsKnown = terms.every((term) => isKnownTerm(term, vocabulary));
    return areTermsKnown ? selectCandidates(database, terms) : [];
  }

  function waitUntilReady(): Promise<void> {
    loadPromise ??= loadCatalog().catch((error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  waitUntilReady().catch((error: unknown) => console.warn('The catalog import failed', error));
  return {
    waitUntilReady,
    findCandidates,
    findFoodsById: (catalogIds) => selectCatalogFoodsById(database, catalogIds),
    getVocabulary: () => vocabulary,
  };
}
