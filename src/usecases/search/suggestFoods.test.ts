import { captureConsole } from '../../../test/captureConsole';
import { createStorageServices, TEST_DATE } from '../../../test/createStorageServices';
import { createFailingFoodSource, createTestFoodSource } from '../../../test/fakes/FakeFoodSource';
import { formatFoodResult } from '../../../test/formatFoodResult';
import { createCatalogRow, SAMPLE_CATALOG } from '../../../test/sampleCatalog';
import { BOILED_EGG } from '../../../test/sampleFoods';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { deleteDiaryEntries } from '../../database/diaryRepository';
import { upsertFood } from '../../database/foodRepository';
import { addDays } from '../../domain/dates/localDate';
import { listEntryIds } from '../../domain/diary/diaryEntry';
import type { Meal } from '../../domain/diary/meal';
import { createCatalogFood } from '../../domain/food/catalogFood';
import { logFoods } from '../diary/logFoods';
import type { SearchServices } from './readFoodSource';
import { listRecentFoods, suggestFoods } from './suggestFoods';

let services: ReturnType<typeof createStorageServices> & SearchServices;

beforeEach(() => {
  const storageServices = createStorageServices();
  const foodSource = createTestFoodSource(storageServices.database, SAMPLE_CATALOG);
  services = { ...storageServices, foodSource };
});

function logCatalogFood(name: string, meal: Meal, dayOffset: number, quantity = 1) {
  const food = createCatalogFood(SAMPLE_CATALOG.find((row) => row.name === name)!);
  const date = addDays(TEST_DATE, dayOffset);
  const items = [{ food, serving: { portion: food.portions[0]!, quantity } }];
  return logFoods({ ...services, clock: new FakeClock(Date.parse(date)) }, { date, meal, items });
}

async function readSuggestions(meal: Meal) {
  const { sections } = await suggestFoods(services, meal, TEST_DATE);
  return Object.fromEntries(
    sections.map(({ kind, results }) => [kind, results.map(formatFoodResult)]),
  );
}

async function readRecentResults() {
  return (await listRecentFoods(services)).sections.flatMap((section) => section.results);
}

test('suggestFoods offers popular foods on the first day', async () => {
  expect(await readSuggestions('breakfast')).toEqual({
    popular: ['Toast: 1 slice', 'Banana: 1 banana'],
  });
});

test('suggestFoods puts a frequent food before a more recent one', async () => {
  await logCatalogFood('Egg', 'breakfast', -3);
  await logCatalogFood('Egg', 'breakfast', -2);
  await logCatalogFood('Toast', 'breakfast', -1);

  expect((await readSuggestions('breakfast')).usual).toEqual([
    'Egg: 1 large egg',
    'Toast: 1 slice',
  ]);
});

test('suggestFoods uses the last amount at the same meal', async () => {
  await logCatalogFood('Egg', 'breakfast', -3, 1);
  await logCatalogFood('Egg', 'breakfast', -2, 2);
  await logCatalogFood('Egg', 'dinner', -1, 4);

  expect((await readSuggestions('breakfast')).usual).toEqual(['Egg: 2 large eggs']);
});

test('suggestFoods lists a food of another meal once, as recent', async () => {
  await logCatalogFood('Toast', 'dinner', -1, 2);

  expect(await readSuggestions('breakfast')).toEqual({
    recent: ['Toast: 2 slices'],
    popular: ['Banana: 1 banana'],
  });
});

test('listRecentFoods orders foods by their last use', async () => {
  await logCatalogFood('Egg', 'lunch', -400);
  await logCatalogFood('Toast', 'lunch', -1);

  expect((await readRecentResults()).map(({ food }) => food.name)).toEqual(['Toast', 'Egg']);
});

test('listRecentFoods omits a food whose only entry was undone', async () => {
  const entries = await logCatalogFood('Egg', 'lunch', 0);

  await deleteDiaryEntries(services.database, listEntryIds(entries));

  expect(await readRecentResults()).toEqual([]);
});

test('listRecentFoods uses the values of an updated catalog', async () => {
  await logCatalogFood('Egg', 'lunch', -1, 2);
  const updatedRow = createCatalogRow('Egg', { kcalPer100: 140, portions: 'large egg:60' });

  services.foodSource = createTestFoodSource(services.database, [updatedRow]);

  expect(await readRecentResults()).toMatchObject([
    { food: { kcalPer100: 140 }, serving: { portion: { amount: 60 }, quantity: 2 } },
  ]);
});

test('listRecentFoods replaces a catalog food with its corrected copy', async () => {
  await logCatalogFood('Egg', 'lunch', -1);

  await upsertFood(services.database, { ...BOILED_EGG, remoteId: 'Egg' });

  expect(await readRecentResults()).toMatchObject([{ food: { id: BOILED_EGG.id } }]);
});

test('listRecentFoods uses the stored values when the source fails', async () => {
  captureConsole('warn');
  await logCatalogFood('Egg', 'lunch', -1);

  services.foodSource = createFailingFoodSource();

  expect((await readRecentResults()).map(formatFoodResult)).toEqual(['Egg: 1 large egg']);
});
