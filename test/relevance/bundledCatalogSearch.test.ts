import fc from 'fast-check';
import { MEALS } from '../../src/domain/diary/meal';
import { normalizeServing } from '../../src/domain/food/serving';
import { findBestResult } from '../../src/domain/search/foodResult';
import { listStarterFoodIds } from '../../src/domain/search/starterFoods';
import { createFoodSource } from '../../src/services/search/createFoodSource';
import type { SearchServices } from '../../src/usecases/search/readFoodSource';
import { searchFoods } from '../../src/usecases/search/searchFoods';
import { openBundledCatalog } from '../bundledCatalog';
import { createTestDatabase } from '../createTestDatabase';
import { formatFoodResult } from '../formatFoodResult';
import { listMisses, readLabelledQueries } from './measureRelevance';

const MAX_MISS_RATE = 0.05;

let services: SearchServices;

beforeAll(async () => {
  const database = createTestDatabase();
  services = { database, foodSource: createFoodSource(database, await openBundledCatalog()) };
});

async function listResults(text: string) {
  return (await searchFoods(services, text)).sections.flatMap((section) => section.results);
}

async function formatTopResult(text: string) {
  return formatFoodResult((await listResults(text))[0]!);
}

test.each(['everydayQueries.csv', 'harderQueries.csv'])(
  'the expected food is in the first three for 95 percent of %s',
  async (fileName) => {
    const labelledQueries = readLabelledQueries(fileName);

    const misses = await listMisses(services, labelledQueries);

    const allowedMissCount = Math.floor(labelledQueries.length * MAX_MISS_RATE);
    expect(misses.slice(allowedMissCount)).toEqual([]);
  },
);

test.each([
  ['egg', 'Egg'],
  ['eggs', 'Egg'],
  ['yogurt', 'Natural yoghurt'],
  ['yoghurt', 'Natural yoghurt'],
  ['chiken', 'Chicken breast'],
  ['creme', 'Crème fraîche'],
  ["o'brien", "Potatoes O'Brien, frozen"],
  ['cooked rice', 'White rice'],
  ['baked chicken', 'Chicken breast'],
  ['water melon', 'Watermelon'],
  ['peanutbutter', 'Peanut butter'],
])('"%s" has %s in the first three', async (text, expectedName) => {
  const names = (await listResults(text)).map(({ food }) => food.name);

  expect(names.slice(0, 3)).toContain(expectedName);
});

test.each([
  ['2 eggs', 'Egg: 2 large eggs'],
  ['2 small eggs', 'Egg: 2 small eggs'],
  ['137g chicken breast', 'Chicken breast: 137 g'],
  ['chicken 150g', 'Chicken breast: 150 g'],
  ['half an avocado', 'Avocado: ½ avocado'],
  ['medium avocado', 'Avocado: 1 avocado'],
  ['1,5 cups rice', 'White rice: 1½ cups'],
  ['one and a half cups rice', 'White rice: 1½ cups'],
  ['a cup and a half of rice', 'White rice: 1½ cups'],
  ['bowl of yoghurt', 'Natural yoghurt: 1 bowl'],
  ['a glass of milk', 'Semi-skimmed milk: 1 glass'],
  ['8 oz milk', 'Semi-skimmed milk: 8 fl oz'],
  ['0.5l milk', 'Semi-skimmed milk: 500 ml'],
  ['1 kg potatoes', 'Boiled potato: 1,000 g'],
  ['half a pound of ground beef', 'Beef mince: 8 oz'],
  ['two 8 oz steaks', 'Steak: 16 oz'],
  ['2 tbsp peanut butter', 'Peanut butter: 2 tablespoons'],
  ['1 tsp hummus', 'Hummus: 5 g'],
  ['15ml olive oil', 'Olive oil: 13.7 g'],
  ['1/3 cup oats', 'Oats: 27 g'],
  ['1 cup chopped onion', 'Onion: 1 cup, chopped'],
  ['10 almonds', 'Almonds: 10 almonds'],
  ['30 almonds', 'Almonds: 36 g'],
  ['tin of tuna', 'Tuna: 1 can'],
  ['330ml can of coke', 'Cola: 330 ml'],
  ['large glass of red wine', 'Red wine: 1 large glass'],
  ['2 pieces of toast', 'Toast: 2 slices'],
  ['2 bread slices', 'White bread: 2 slices'],
  ['half a pizza', 'Cheese pizza: ½ whole pizza'],
  ['double espresso', 'Espresso: 1 double shot'],
  ['cup of tea', 'Tea with milk: 1 cup'],
])('"%s" offers %s', async (text, expectedResult) => {
  expect(await formatTopResult(text)).toBe(expectedResult);
});

test.each([
  ['2% milk', 'Semi-skimmed milk: 1 glass'],
  ['7up', 'Lemon-lime soda: 1 can'],
  ['7 up', 'Lemon-lime soda: 1 can'],
  ['half and half', 'Half and half: 1 tablespoon'],
  ['mac and cheese', 'Macaroni cheese: 1 bowl'],
  ['a quarter pounder', 'Quarter Pounder with Cheese: 1 burger'],
  ['quarter pou', 'Quarter Pounder with Cheese: 1 burger'],
  ['2 big macs', 'Big Mac: 2 burgers'],
  ['2 protein bars', 'Protein bar: 2 bars'],
  ['extra lean mince', 'Lean beef mince: 1 serving'],
  ['whole wheat', 'Wholemeal bread: 1 slice'],
  ['whole milk', 'Whole milk: 1 glass'],
])('the name in "%s" is not an amount', async (text, expectedResult) => {
  expect(await formatTopResult(text)).toBe(expectedResult);
});

test.each([
  'large coffee',
  'bowl of banana',
  'large bowl of rice',
  'heaped tsp sugar',
  '10 fries',
  'half a watermelon',
  '2 slivers cake',
  '2 eggs on toast',
  '2 chicken breasts 300g',
  '12 inch pizza',
  '4 cheese pizza',
  '1 lb 4 oz beef',
  '2-3 eggs',
  '200g milk',
  '150 rice',
  '3 kg rice',
  '0 eggs',
])('"%s" needs the picker', async (text) => {
  expect((await listResults(text))[0]).toMatchObject({ serving: null });
});

test('a query with several foods gives each its own amount', async () => {
  const { reviewItems } = await searchFoods(services, '2 eggs, 1 slice toast and a bag of chips');

  expect(reviewItems!.map(({ results }) => formatFoodResult(findBestResult(results)!))).toEqual([
    'Egg: 2 large eggs',
    'Toast: 1 slice',
    'Crisps: 1 bag',
  ]);
});

test.each(['"', '_', '%', "'", '\\', '(.*', 'z'.repeat(5000)])(
  'text without a food, case %#, finds nothing and does not fail',
  async (text) => {
    expect(await searchFoods(services, text)).toMatchObject({
      sections: [],
      isSourceUnavailable: false,
    });
  },
);

test('every serving offered for arbitrary text is valid to log', async () => {
  const fragments = '0|2|1,5|1/2|½|999|x|g|kg|l|cup|a|half|of|and|,|(|egg|rice|milk| | | '.split(
    '|',
  );
  const textArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...fragments) }),
    fc.string({ unit: 'grapheme' }),
  );
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) => {
      for (const { food, serving } of await listResults(text)) {
        expect(serving && normalizeServing(serving, food.baseUnit)).toEqual(serving);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(MEALS)('the catalog has every starter food for %s', async (meal) => {
  const catalogIds = listStarterFoodIds(meal);

  const foods = await services.foodSource.listCatalogFoods(catalogIds);

  expect(foods.map((food) => food.remoteId)).toEqual(catalogIds);
});
