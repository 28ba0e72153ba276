import Papa from 'papaparse';
import { captureConsole } from '../../../test/captureConsole';
import { openNodeConnection } from '../../../test/createTestDatabase';
import { createCatalogRow } from '../../../test/sampleCatalog';
import type { CatalogCsvRow } from '../../domain/search/catalogEntry';
import { createSearchTerms } from '../../domain/search/searchTerm';
import type { SqlConnection } from '../sqlConnection';
import { openFoodCatalog, type FoodCatalog } from './foodCatalog';
import type { CatalogAsset } from './importCatalog';

/** Enough rows for several chunks, with quoted fields that cross the chunk boundaries. */
const MANY_ROWS = Array.from({ length: 400 }, (_, index) =>
  createCatalogRow(`Soup ${index}`, { description: 'Tinned, "condensed", with water' }),
);

let connection: SqlConnection;

beforeEach(async () => {
  connection = await openNodeConnection();
});

function createAsset(version: string, rows: CatalogCsvRow[]) {
  return { readVersion: async () => version, readText: jest.fn(async () => Papa.unparse(rows)) };
}

async function launchCatalog(asset: CatalogAsset) {
  const catalog = openFoodCatalog(async () => connection, asset);
  await catalog.waitUntilReady();
  return catalog;
}

async function findNames(catalog: FoodCatalog, text: string) {
  return (await catalog.findCandidates(createSearchTerms(text))).map(({ name }) => name);
}

test('the import stores every row of a file that spans several chunks', async () => {
  const catalog = await launchCatalog(createAsset('1', MANY_ROWS));

  const foods = await catalog.findFoodsById(MANY_ROWS.map(({ id }) => id));

  expect(foods).toMatchObject(MANY_ROWS.map(({ aliases, ...record }) => record));
});

test('a later launch does not read the CSV', async () => {
  const asset = createAsset('1', [createCatalogRow('Apple')]);
  await launchCatalog(asset);

  const catalog = await launchCatalog(asset);

  expect(asset.readText).toHaveBeenCalledTimes(1);
  expect(await findNames(catalog, 'apple')).toEqual(['Apple']);
});

test('a new version replaces the stored foods', async () => {
  await launchCatalog(createAsset('1', [createCatalogRow('Apple')]));

  const catalog = await launchCatalog(createAsset('2', [createCatalogRow('Apricot')]));

  expect(await findNames(catalog, 'ap')).toEqual(['Apricot']);
});

test('an import that fails in its last chunk leaves the previous version intact', async () => {
  captureConsole('warn');
  const previousAsset = createAsset('1', [createCatalogRow('Apple soup')]);
  await launchCatalog(previousAsset);

  const failedLaunch = launchCatalog(createAsset('2', [...MANY_ROWS, MANY_ROWS[0]!]));

  await expect(failedLaunch).rejects.toThrow('UNIQUE');
  expect(await findNames(await launchCatalog(previousAsset), 'soup')).toEqual(['Apple soup']);
});

test('waitUntilReady imports again after a failure', async () => {
  captureConsole('warn');
  const asset = createAsset('1', [createCatalogRow('Apple')]);
  asset.readText.mockRejectedValueOnce(new Error('ENOSPC'));
  const catalog = openFoodCatalog(async () => connection, asset);
  await expect(catalog.waitUntilReady()).rejects.toThrow('ENOSPC');

  await catalog.waitUntilReady();

  expect(await findNames(catalog, 'apple')).toEqual(['Apple']);
});

test('the import rejects a truncated file', async () => {
  captureConsole('warn');
  const asset = createAsset('1', []);
  asset.readText.mockResolvedValue(Papa.unparse(MANY_ROWS).slice(0, -20));

  await expect(launchCatalog(asset)).rejects.toThrow('not valid CSV');
});

test('findCandidates keeps a staple when more foods match than it returns', async () => {
  const rows = [...MANY_ROWS, createCatalogRow('Cream of tomato soup', { rank: 900 })];
  const catalog = await launchCatalog(createAsset('1', rows));

  expect(await findNames(catalog, 'soups')).toContain('Cream of tomato soup');
});

test('findCandidates finds a staple by a word that only its description has', async () => {
  const row = createCatalogRow('Avocado', { rank: 1, description: 'Hass' });
  const catalog = await launchCatalog(createAsset('1', [row]));

  expect(await findNames(catalog, 'hass')).toEqual(['Avocado']);
});
