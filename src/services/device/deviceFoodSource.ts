import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import catalogModule from '../../../assets/foods.csv';
import { openFoodCatalog } from '../../database/catalog/foodCatalog';
import type { CatalogAsset } from '../../database/catalog/importCatalog';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { FoodSource } from '../foodSource';
import { createFoodSource } from '../search/createFoodSource';
import { openSqliteConnection } from './sqliteConnection';

const CATALOG_FILE_NAME = 'catalog.db';

const bundledCatalog: CatalogAsset = {
  async readVersion() {
    const { hash } = Asset.fromModule(catalogModule);
    if (hash === null) throw new Error('Asset foods.csv must have a hash, received null');
    return hash;
  },

  async readText() {
    // This is a local copy: a release build on Android holds the file as a raw resource.
    const { localUri } = await Asset.fromModule(catalogModule).downloadAsync();
    if (localUri === null) throw new Error('Asset foods.csv must have a localUri, received null');
    return new File(localUri).text();
  },
};

export function createDeviceFoodSource(database: SqlDatabase): FoodSource {
  const catalog = openFoodCatalog(() => openSqliteConnection(CATALOG_FILE_NAME), bundledCatalog);
  return createFoodSource(database, catalog);
}
