import fc from 'fast-check';
import { recordBatchArbitrary } from '../../../test/backupArbitraries';
import { createSeededServices, exportText, restoreText } from '../../../test/backupSteps';
import { seedProfile } from '../../../test/createStorageServices';
import { createTestServices } from '../../../test/createTestServices';
import { listEmptyTables, readDatabaseSnapshot } from '../../../test/databaseSnapshot';
import { insertBatch } from '../../database/backup/collectionStores';
import { countRecords } from '../../database/backup/recordCounts';
import { deleteAllData } from './deleteAllData';

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('export, delete, restore, export gives the same records', async () => {
  const chunkSizeArbitrary = fc.integer({ min: 1, max: 2000 });
  const property = fc.asyncProperty(
    recordBatchArbitrary,
    chunkSizeArbitrary,
    async (batch, chunkSizeBytes) => {
      const services = await seedProfile(createTestServices());
      await insertBatch(services.database, batch);
      const expectedCounts = await countRecords(services.database);
      const firstExport = await exportText(services);

      await deleteAllData(services);
      await restoreText(services, firstExport, chunkSizeBytes);

      expect(await exportText(services)).toBe(firstExport);
      expect(await countRecords(services.database)).toEqual(expectedCounts);
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 50 });
});

// A new table fails this test until it is seeded, and then the next one until it is exported.
test('the seeded history has rows in every table but that of an unsaved recording', async () => {
  const services = await createSeededServices();
  await exportText(services);

  expect(await listEmptyTables(services.database)).toEqual(['recording']);
});

test('a history of several pages restores every row of every table', async () => {
  const source = await createSeededServices(130);
  const target = createTestServices('denied');

  await restoreText(target, await exportText(source));

  const expectedSnapshot = await readDatabaseSnapshot(source.database);
  expect(await readDatabaseSnapshot(target.database)).toEqual(expectedSnapshot);
});

test.each<[string, (text: string) => string]>([
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['a BOM', (text) => `\uFEFF${text}`],
  ['reversed keys', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ['an unknown property', (text) => JSON.stringify({ notes: [{ id: 1 }], ...JSON.parse(text) })],
])('the same JSON with %s restores the same records', async (_, reformatText) => {
  const text = await exportText(await createSeededServices());
  const target = createTestServices();

  await restoreText(target, reformatText(text));

  expect(await exportText(target)).toBe(text);
});
