import { readFileSync } from 'node:fs';
import { CATALOG_PATH } from '../catalog/catalogRow';
import { openFoodCatalog, type FoodCatalog } from '../src/database/catalog/foodCatalog';
import type { CatalogAsset } from '../src/database/catalog/importCatalog';
import { openNodeConnection } from './createTestDatabase';

export const BUNDLED_CATALOG_ASSET: CatalogAsset = {
  readVersion: async () => 'bundled',
  readText: async () => readFileSync(CATALOG_PATH, 'utf8'),
};

/** Imports `assets/foods.csv` into memory. It needs real timers, so call it in `beforeAll`. */
export async function openBundledCatalog(): Promise<FoodCatalog> {
  const catalog = openFoodCatalog(() => openNodeConnection(), BUNDLED_CATALOG_ASSET);
  await catalog.waitUntilReady();
  return catalog;
}
