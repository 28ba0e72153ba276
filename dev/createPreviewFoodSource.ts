import { Asset } from 'expo-asset';
import catalogModule from '../assets/foods.csv';
import { openFoodCatalog } from '../src/database/catalog/foodCatalog';
import type { CatalogAsset } from '../src/database/catalog/importCatalog';
import type { SqlConnection } from '../src/database/sqlConnection';
import type { SqlDatabase } from '../src/database/sqlDatabase';
import { createFoodSource } from '../src/services/search/createFoodSource';
import { openSqliteConnection } from '../src/services/device/sqliteConnection';
import type { FoodSource } from '../src/services/foodSource';

const CATALOG_FILE_NAME = 'preview-catalog.db';
const CATALOG_URL = Asset.fromModule(catalogModule).uri;

const servedCatalog: CatalogAsset = {
  // The URL contains a content hash in a static export, but not on the development server.
  async readVersion() {
    const { headers } = await fetch(CATALOG_URL, { method: 'HEAD' });
    return `${CATALOG_URL}:${headers.get('content-length')}`;
  },
  readText: async () => (await fetch(CATALOG_URL)).text(),
};

export function createPreviewFoodSource(database: SqlDatabase, hasFailure: boolean): FoodSource {
  async function openCatalogConnection(): Promise<SqlConnection> {
    if (hasFailure) throw new Error('SQLITE_CANTOPEN: simulated by scenario food_source_failure');
    // The web worker of expo-sqlite fails when a second database opens during its start-up.
    await database.selectRows('SELECT 1');
    return openSqliteConnection(CATALOG_FILE_NAME);
  }
  return createFoodSource(database, openFoodCatalog(openCatalogConnection, servedCatalog));
}
