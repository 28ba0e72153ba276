import { createStorageServices, seedProfile, TEST_DATE } from '../../test/createStorageServices';
import { createEntry, SOUP } from '../../test/sampleEntries';
import type { DiaryEntry } from '../domain/diary/diaryEntry';
import { createActivity } from '../domain/tracking/activity';
import { insertActivities } from './activityRepository';
import { selectDaySummaries } from './daySummaryRepository';
import { upsertDiaryEntries } from './diaryRepository';
import { upsertTargets } from './targetsRepository';

async function createDatabaseWith(entries: DiaryEntry[]) {
  const { database } = await seedProfile(createStorageServices());
  await upsertDiaryEntries(database, entries);
  return database;
}

test('selectDaySummaries totals planned entries apart from eaten entries', async () => {
  const database = await createDatabaseWith([
    createEntry(),
    createEntry({ ...SOUP, status: 'planned' }),
  ]);

  expect(await selectDaySummaries(database, TEST_DATE, 1)).toMatchObject([
    { eaten: { kcal: 155 }, planned: { kcal: 300 }, eatenEntryCount: 1 },
  ]);
});

test('selectDaySummaries includes days without entries', async () => {
  const database = await createDatabaseWith([createEntry({ date: '2027-01-08' })]);

  expect(await selectDaySummaries(database, '2027-01-07', 3)).toMatchObject([
    { date: '2027-01-07', eaten: { kcal: 0 } },
    { date: '2027-01-08', eaten: { kcal: 155 } },
    { date: '2027-01-09', eaten: { kcal: 0 } },
  ]);
});

test('selectDaySummaries gives each day the targets in effect on it', async () => {
  const database = await createDatabaseWith([]);
  await upsertTargets(database, [
    { effectiveDate: '2027-01-10', kcal: 2000, proteinG: 120, carbG: 230, fatG: 67 },
  ]);

  const summaries = await selectDaySummaries(database, TEST_DATE, 3);

  expect(summaries.map(({ targets }) => targets.kcal)).toEqual([1647, 2000, 2000]);
});

test('selectDaySummaries counts the kcal of saved activities only', async () => {
  const database = await createDatabaseWith([]);
  const run = createActivity('run', 'run', Date.parse(`${TEST_DATE}T07:00`));
  await insertActivities(database, [
    { ...run, id: 'saved', state: 'saved', kcal: 213.6 },
    { ...run, id: 'unsaved', state: 'finished', kcal: 100 },
  ]);

  expect(await selectDaySummaries(database, TEST_DATE, 1)).toMatchObject([{ exerciseKcal: 214 }]);
});
