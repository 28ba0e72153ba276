import { captureConsole } from '../../../test/captureConsole';
import { createStorageServices, TEST_DATE } from '../../../test/createStorageServices';
import { createFailingFoodSource, createTestFoodSource } from '../../../test/fakes/FakeFoodSource';
import { formatFoodResult } from '../../../test/formatFoodResult';
import { SAMPLE_CATALOG } from '../../../test/sampleCatalog';
import { BOILED_EGG } from '../../../test/sampleFoods';
import { upsertFood } from '../../database/foodRepository';
import type { Food } from '../../domain/food/food';
import { findBestResult } from '../../domain/search/foodResult';
import { logFoods } from '../diary/logFoods';
import { IMPORT_TIMEOUT_MS, SEARCH_TIMEOUT_MS, type SearchServices } from './readFoodSource';
import { searchFoods } from './searchFoods';

let services: ReturnType<typeof createStorageServices> & SearchServices;

beforeEach(() => {
  jest.useFakeTimers();
  const storageServices = createStorageServices();
  const foodSource = createTestFoodSource(storageServices.database, SAMPLE_CATALOG);
  services = { ...storageServices, foodSource };
});

async function listResults(text: string) {
  return (await searchFoods(services, text)).sections.flatMap((section) => section.results);
}

async function listNames(text: string) {
  return (await listResults(text)).map(({ food }) => food.name);
}

async function getTopResult(text: string) {
  return (await listResults(text))[0]!;
}

async function logTopResult(text: string) {
  const { food, serving } = await getTopResult(text);
  await logFoods(services, {
    date: TEST_DATE,
    meal: 'lunch',
    items: [{ food, serving: serving! }],
  });
}

function storeFood(food: Food) {
  return upsertFood(services.database, food);
}

function createOwnPortion(label: string, amount: number) {
  return { id: label, label, amount, isCustom: true };
}

describe('ranking', () => {
  test('a whole name precedes a partial name, which precedes a description', async () => {
    expect(await listNames('egg')).toEqual(['Egg', 'Fried egg', 'Omelette']);
  });

  test('own foods precede logged foods, which precede staples', async () => {
    await logTopResult('fried egg');
    await storeFood(BOILED_EGG);

    expect(await listNames('egg')).toEqual(['Boiled egg', 'Fried egg', 'Egg', 'Omelette']);
  });

  test('a logged food is not promoted by its description', async () => {
    await logTopResult('omelette');

    expect(await listNames('butter')).toEqual(['Butter', 'Peanut butter', 'Omelette']);
  });

  test('a corrected copy replaces its catalog food and keeps the aliases', async () => {
    await storeFood({ ...BOILED_EGG, name: 'Farm yoghurt', remoteId: 'Natural yoghurt' });

    expect(await listNames('yogurt')).toEqual(['Farm yoghurt']);
  });

  test('a review prefers the whole name to a logged food that contains it', async () => {
    await logTopResult('peanut butter');

    const { reviewItems } = await searchFoods(services, '1 toast, 1 tsp butter');

    expect(findBestResult(reviewItems![1]!.results)?.food.name).toBe('Butter');
  });

  test.each([
    ['Crème brûlée', 'creme'],
    ['Äpfel', 'äpfel'],
    ['Äpfel', 'apfel'],
    ['O’Brien’s wrap', "o'brien"],
    ['Overnight bircher', 'brcher overnight'],
    ['Борщ', 'бор'],
    ['Egg, toast and banana', 'egg, toast'],
  ])('the own food %s is found by "%s"', async (name, text) => {
    await storeFood({ ...BOILED_EGG, name });

    expect(await listNames(text)).toEqual([name]);
  });
});

test('a search after preloadIndex only checks the database for changes', async () => {
  await logTopResult('egg');
  await services.foodSource.preloadIndex();
  const selectRows = jest.spyOn(services.database, 'selectRows');

  await searchFoods(services, 'banana');

  expect(selectRows).toHaveBeenCalledTimes(1);
});

describe('amounts', () => {
  test.each([
    ['egg', 'Egg: 3 small eggs'],
    ['2 eggs', 'Egg: 2 small eggs'],
    ['an egg', 'Egg: 1 small egg'],
    ['large egg', 'Egg: 1 large egg'],
  ])('after logging 3 small eggs, "%s" offers %s', async (text, expectedResult) => {
    await logTopResult('3 small eggs');

    expect(formatFoodResult(await getTopResult(text))).toBe(expectedResult);
  });

  test.each([
    ['my bowl', 'my bowl of yoghurt'],
    ['my bowl', 'bowl of yoghurt'],
    ['Blue ramekin', 'my blue ramekin of yoghurt'],
    ['ramekin', '1 ramekin yoghurt'],
  ])('the own portion "%s" of a catalog food applies to "%s"', async (label, text) => {
    const portion = createOwnPortion(label, 220);
    await storeFood({ ...(await getTopResult('yoghurt')).food, portions: [portion] });

    expect((await getTopResult(text)).serving).toEqual({ portion, quantity: 1 });
  });

  test('a count of items is divided by the count in the portion label', async () => {
    const portion = createOwnPortion('2 biscuits', 25);
    await storeFood({ ...BOILED_EGG, name: 'Oat biscuit', portions: [portion] });

    expect((await getTopResult('4 biscuits')).serving).toEqual({ portion, quantity: 2 });
  });

  test.each(['2 egg muffin', 'Tea with 2 sugars', 'Large latte', '1664'])(
    'the name of the own food "%s" is not an amount',
    async (name) => {
      await storeFood({ ...BOILED_EGG, name });

      expect(formatFoodResult(await getTopResult(name))).toBe(`${name}: 1 egg`);
    },
  );

  test('grams do not apply to an own drink, which has no density', async () => {
    await storeFood({ ...BOILED_EGG, name: 'Lassi', baseUnit: 'ml' });

    expect((await getTopResult('200g lassi')).serving).toBeNull();
  });

  test('a small weight of an own porridge is not replaced with oats', async () => {
    await storeFood({ ...BOILED_EGG, name: 'Porridge' });

    expect(formatFoodResult(await getTopResult('40g porridge'))).toBe('Porridge: 40 g');
  });

  test('a count does not apply to a food without portions', async () => {
    await storeFood({ ...BOILED_EGG, portions: [] });

    expect((await getTopResult('2 boiled eggs')).serving).toBeNull();
  });
});

describe('availability', () => {
  const waitForever = () => new Promise<never>(() => {});

  test.each([
    ['rejects', createFailingFoodSource(), 0],
    ['times out', { searchFoods: waitForever }, SEARCH_TIMEOUT_MS],
    ['never finishes its import', { waitUntilReady: waitForever }, IMPORT_TIMEOUT_MS],
  ])('only own foods are found when the source %s', async (_, overrides, durationMs) => {
    captureConsole('warn');
    await storeFood(BOILED_EGG);
    Object.assign(services.foodSource, overrides);

    const outcome = searchFoods(services, 'egg');
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(await outcome).toMatchObject({
      isSourceUnavailable: true,
      sections: [{ results: [{ food: BOILED_EGG }] }],
    });
  });

  test('a search waits for an import that outlasts the search timeout', async () => {
    const importDurationMs = 2 * SEARCH_TIMEOUT_MS;
    services.foodSource.waitUntilReady = () =>
      new Promise((resolve) => setTimeout(resolve, importDurationMs));

    const outcome = searchFoods(services, 'banana');
    await jest.advanceTimersByTimeAsync(importDurationMs);

    expect(await outcome).toMatchObject({ isSourceUnavailable: false });
  });
});
