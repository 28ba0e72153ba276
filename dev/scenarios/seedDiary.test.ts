import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { addDays, listDates } from '../../src/domain/dates/localDate';
import { diaryEntrySchema } from '../../src/domain/diary/diaryEntry';
import { sumNutrients } from '../../src/domain/nutrition/nutrients';
import { createStorageServices, TEST_DATE } from '../../test/createStorageServices';
import { createRandomGenerator } from '../random';
import { SAMPLE_CATALOG_FOODS } from './sampleCatalogFoods';
import { seedDiary } from './seedDiary';

const DAY_COUNT = 90;
const START_DATE = addDays(TEST_DATE, 1 - DAY_COUNT);

async function seedEntries() {
  const { database, generateId } = createStorageServices();
  await seedDiary({
    transaction: database,
    dates: listDates(START_DATE, DAY_COUNT),
    today: TEST_DATE,
    currentTime: Date.parse(`${TEST_DATE}T14:20`),
    generateId,
    generateRandom: createRandomGenerator(1),
  });
  return selectDiaryEntries(database, START_DATE, TEST_DATE);
}

test('seedDiary creates entries that satisfy diaryEntrySchema', async () => {
  const entries = await seedEntries();

  expect(diaryEntrySchema.array().min(1).safeParse(entries).error).toBeUndefined();
});

test('seedDiary keeps the daily average within 5 % of 1647 kcal', async () => {
  const entries = await seedEntries();

  const averageKcal = sumNutrients(entries).kcal / new Set(entries.map(({ date }) => date)).size;
  expect(averageKcal / 1647).toBeCloseTo(1, 1);
});

test('seedDiary fills today up to currentTime and plans dinner', async () => {
  const todayEntries = (await seedEntries()).filter(({ date }) => date === TEST_DATE);

  expect(new Set(todayEntries.map(({ meal, status }) => `${meal} ${status}`))).toEqual(
    new Set(['breakfast eaten', 'lunch eaten', 'dinner planned']),
  );
});

test('every sample catalog food has a row in the bundled catalog', () => {
  const csvText = readFileSync(path.join(__dirname, '../../assets/foods.csv'), 'utf8');
  const catalogIds = Papa.parse<{ id: string }>(csvText, { header: true }).data.map(({ id }) => id);

  expect(SAMPLE_CATALOG_FOODS.filter((food) => !catalogIds.includes(food.remoteId!))).toEqual([]);
});
