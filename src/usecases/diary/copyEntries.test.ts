import { createStorageServices, TEST_DATE } from '../../../test/createStorageServices';
import { createEntry, SOUP, TWO_EGGS } from '../../../test/sampleEntries';
import { selectDiaryEntries, upsertDiaryEntries } from '../../database/diaryRepository';
import { copyEntries } from './copyEntries';

const SOURCE_DATE = '2027-01-05';
const TOMORROW = '2027-01-10';
const entries = [
  createEntry({ date: SOURCE_DATE, meal: 'breakfast' }),
  createEntry({ ...SOUP, date: SOURCE_DATE, meal: 'dinner' }),
];

test('copyEntries copies every entry to its own meal on every date', async () => {
  const services = createStorageServices();

  await copyEntries(services, { entries, dates: [TEST_DATE, TOMORROW] });

  expect(await selectDiaryEntries(services.database, TEST_DATE, TOMORROW)).toMatchObject([
    { ...TWO_EGGS, date: TEST_DATE, meal: 'breakfast' },
    { ...SOUP, date: TEST_DATE, meal: 'dinner' },
    { ...TWO_EGGS, date: TOMORROW, meal: 'breakfast' },
    { ...SOUP, date: TOMORROW, meal: 'dinner' },
  ]);
});

test('copyEntries with targetMeal puts every copy in that meal', async () => {
  const copies = await copyEntries(createStorageServices(), {
    entries,
    dates: [TEST_DATE],
    targetMeal: 'lunch',
  });

  expect(copies.map(({ meal }) => meal)).toEqual(['lunch', 'lunch']);
});

test.each([
  [TEST_DATE, 'eaten'],
  [TOMORROW, 'planned'],
])('copyEntries to %s gives the status %s', async (date, expectedStatus) => {
  const copies = await copyEntries(createStorageServices(), { entries, dates: [date] });

  expect(copies.map(({ status }) => status)).toEqual([expectedStatus, expectedStatus]);
});

test('copyEntries leaves the source entries unchanged', async () => {
  const services = createStorageServices();
  await upsertDiaryEntries(services.database, entries);

  await copyEntries(services, { entries, dates: [TEST_DATE] });

  expect(await selectDiaryEntries(services.database, SOURCE_DATE)).toEqual(entries);
});

test('copyEntries stores nothing when the insert for one date fails', async () => {
  const services = createStorageServices();
  await services.database.runScript(`
    CREATE TRIGGER rejectInsert BEFORE INSERT ON diaryEntry WHEN NEW.date = '${TOMORROW}'
    BEGIN SELECT RAISE(ABORT, 'simulated failure'); END`);

  const copyPromise = copyEntries(services, { entries, dates: [TEST_DATE, TOMORROW] });

  await expect(copyPromise).rejects.toThrow('simulated failure');
  expect(await selectDiaryEntries(services.database, TEST_DATE, TOMORROW)).toEqual([]);
});
