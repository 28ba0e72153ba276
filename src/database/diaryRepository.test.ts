import fc from 'fast-check';
import { TEST_DATE } from '../../test/createStorageServices';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createEntry, SOUP, TWO_EGGS } from '../../test/sampleEntries';
import type { DiaryEntry } from '../domain/diary/diaryEntry';
import {
  deleteDiaryEntries,
  selectDiaryEntries,
  updateEntryStatus,
  upsertDiaryEntries,
} from './diaryRepository';

async function createDatabaseWith(entries: DiaryEntry[]) {
  const database = createTestDatabase();
  await upsertDiaryEntries(database, entries);
  return database;
}

test.each([
  ['an entry with a serving', TWO_EGGS],
  ['a quick-add entry', SOUP],
])('%s round-trips through the database', async (_, snapshot) => {
  const entry = createEntry(snapshot);
  const database = await createDatabaseWith([entry]);

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([entry]);
});

test('any food name round-trips through the database', async () => {
  const database = createTestDatabase();
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (foodName) => {
    await upsertDiaryEntries(database, [createEntry({ id: 'entry', foodName })]);

    expect(await selectDiaryEntries(database, TEST_DATE)).toMatchObject([{ foodName }]);
  });

  await fc.assert(property, { seed: 1, examples: [[`O'Brien's "2%" milk`], ['007']] });
});

test('selectDiaryEntries includes both ends of the date range', async () => {
  const entries = ['06', '07', '08', '09'].map((day) => createEntry({ date: `2027-01-${day}` }));
  const database = await createDatabaseWith(entries);

  expect(await selectDiaryEntries(database, '2027-01-07', '2027-01-08')).toEqual(
    entries.slice(1, 3),
  );
});

test('selectDiaryEntries sorts a day by createdAt', async () => {
  const [earlierEntry, laterEntry] = [createEntry(), createEntry()];
  const database = await createDatabaseWith([laterEntry, earlierEntry]);

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([earlierEntry, laterEntry]);
});

test('upsertDiaryEntries replaces the entry with the same id', async () => {
  const entry = createEntry();
  const database = await createDatabaseWith([entry]);

  await upsertDiaryEntries(database, [{ ...entry, ...SOUP }]);

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([{ ...entry, ...SOUP }]);
});

test('updateEntryStatus changes only the given entries', async () => {
  const entry = createEntry({ status: 'planned' });
  const otherEntry = createEntry({ status: 'planned' });
  const database = await createDatabaseWith([entry, otherEntry]);

  await updateEntryStatus(database, [entry.id], 'eaten');

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([
    { ...entry, status: 'eaten' },
    otherEntry,
  ]);
});

test('deleteDiaryEntries deletes only the given entries', async () => {
  const [entry, otherEntry] = [createEntry(), createEntry()];
  const database = await createDatabaseWith([entry, otherEntry]);

  await deleteDiaryEntries(database, [entry.id]);

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([otherEntry]);
});
