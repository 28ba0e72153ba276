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

async function listReviewResults(text: string) {
  const { reviewItems } = await searchFoods(services, text);
  return reviewItems!.map(({ results }) => findBestResult(results)!);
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
  ['15ml olive oil', 'Olive oil: 14 g'],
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
  ['200g milk', 'Semi-skimmed milk: 194 ml'],
  ['large coffee', 'Black coffee: 1 large cup'],
  ['grande latte', 'Latte: 473 ml'],
  ['2 pints of lager', 'Beer: 2 pints, UK'],
  ['2 fish and chips', 'Fish and chips: 2 servings'],
  ['pint of coke', 'Cola: 568 ml'],
  ['3 pieces of chocolate', 'Milk chocolate: 3 squares'],
  ['2 chocolates', 'Chocolate truffle: 2 truffles'],
  ['8 sushi', 'Salmon sushi roll: 8 pieces'],
  ['3 strips of bacon', 'Bacon: 3 rashers'],
  ['half a chicken', 'Roast chicken: 1 half chicken'],
  ['half a chicken breast', 'Chicken breast: ½ breast'],
  ['half a chicken curry', 'Chicken curry: ½ serving'],
  ['3 egg omelette', 'Omelette: 1 three-egg omelette'],
  ['fun size snickers', 'Snickers: 1 fun size bar'],
  ['about 100g rice', 'White rice: 100 g'],
  ['bag of chips', 'Crisps: 1 bag'],
  ['40g porridge', 'Oats: 40 g'],
  ['250g porridge', 'Porridge: 250 g'],
  ['30g protein shake', 'Whey protein powder: 30 g'],
  ['20g hot chocolate', 'Hot chocolate powder: 20 g'],
  ['tea no milk', 'Black tea: 1 mug'],
  ['latte without sugar', 'Latte: 1 medium cup'],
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
  ['half fat cheese', 'Reduced-fat cheddar: 1 slice'],
  ['80/20 beef', 'Raw beef mince: 1 serving'],
])('the name in "%s" is not an amount', async (text, expectedResult) => {
  expect(await formatTopResult(text)).toBe(expectedResult);
});

test.each([
  'large orange juice',
  'bowl of banana',
  'large bowl of rice',
  'heaped tsp sugar',
  '10 fries',
  'half a watermelon',
  '2 slivers cake',
  '2 chicken breasts 300g',
  '12 inch pizza',
  '4 cheese pizza',
  '1 lb 4 oz beef',
  '2-3 eggs',
  '2 or 3 eggs',
  '3 pieces of mango',
  'half a cauliflower',
  '6 snickers',
  'king size snickers',
  'share bag crisps',
  'pint of ice cream',
  '150 rice',
  '3 kg rice',
  '0 eggs',
])('"%s" needs the picker', async (text) => {
  expect((await listResults(text))[0]).toMatchObject({ serving: null });
});

test.each([
  [
    '2 eggs, 1 slice toast and a bag of chips',
    ['Egg: 2 large eggs', 'Toast: 1 slice', 'Crisps: 1 bag'],
  ],
  ['2 eggs and toast', ['Egg: 2 large eggs', 'Toast: 1 slice']],
  ['2 eggs on toast', ['Egg: 2 large eggs', 'Toast: 1 slice']],
  ['eggs, toast', ['Egg: 1 large egg', 'Toast: 1 slice']],
  ['toast, bananna, cof', ['Toast: 1 slice', 'Banana: 1 medium banana', 'Black coffee: 1 mug']],
  ['1 egg, 100g rice, broccoli', ['Egg: 1 large egg', 'White rice: 100 g', 'Broccoli: 1 serving']],
  ['mac and cheese and broccoli', ['Macaroni cheese: 1 bowl', 'Broccoli: 1 serving']],
  ['crisps, apple', ['Crisps: 1 bag', 'Apple: 1 medium apple']],
  ['toast, egg, fried', ['Toast: 1 slice', 'Fried egg: 1 large egg']],
  ['burger and fries', ['Hamburger: 1 burger', 'French fries: 1 medium serving']],
  ['tea 2 sugars', ['Tea with milk: 1 mug', 'Sugar: 2 teaspoons']],
  ['americano with oat milk', ['Americano: 1 medium cup', 'Oat milk: 1 splash']],
])('"%s" gives a list to review', async (text, expectedResults) => {
  expect((await listReviewResults(text)).map(formatFoodResult)).toEqual(expectedResults);
});

test.each([
  'fish and chips',
  'large fish and chips',
  'ham and cheese',
  'cheese and ham sandwich',
  '2 ham and egg sandwiches',
  'salt and pepper chicken',
  'soup, tomato',
  'cheese, cheddar',
  'chicken breast, grilled',
])('"%s" is one food', async (text) => {
  expect((await searchFoods(services, text)).reviewItems).toBeUndefined();
});

test('the milk on a cereal needs the picker', async () => {
  const [, milk] = await listReviewResults('2 weetabix with milk');

  expect(milk).toMatchObject({ food: { name: 'Semi-skimmed milk' }, serving: null });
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
