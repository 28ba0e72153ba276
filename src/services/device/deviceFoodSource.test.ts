import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import Papa from 'papaparse';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { SAMPLE_CATALOG } from '../../../test/sampleCatalog';
import { createDeviceFoodSource } from './deviceFoodSource';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const LOCAL_URI = 'file:///cache/foods.csv';

/** As on Android, the asset has no `localUri` until `downloadAsync` has copied it. */
function installAsset(hash: string) {
  const downloadAsync = async () => ({ hash, localUri: LOCAL_URI });
  (Asset.fromModule as jest.Mock).mockReturnValue({ hash, localUri: null, downloadAsync });
}

function launchFoodSource() {
  return createDeviceFoodSource(createTestDatabase());
}

beforeEach(() => {
  const database = new Database();
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    execAsync: async (sql: string) => database.exec(sql),
    runAsync: async (sql: string, parameters: string[]) => database.run(sql, parameters),
    getAllAsync: async (sql: string, parameters: string[]) => database.all(sql, parameters),
  });
  (File as unknown as jest.Mock)
    .mockReset()
    .mockReturnValue({ text: async () => Papa.unparse(SAMPLE_CATALOG) });
  installAsset('first');
});

test('createDeviceFoodSource searches the local copy of the bundled CSV', async () => {
  const matches = await launchFoodSource().searchFoods('banana');

  expect(File).toHaveBeenCalledWith(LOCAL_URI);
  expect(matches).toMatchObject([{ food: { name: 'Banana' } }]);
});

test.each([
  ['first', 1],
  ['second', 2],
])('two launches, the later with hash %s, read the CSV %i times', async (hash, expectedCount) => {
  await launchFoodSource().waitUntilReady();
  installAsset(hash);

  await launchFoodSource().waitUntilReady();

  expect(File).toHaveBeenCalledTimes(expectedCount);
});
