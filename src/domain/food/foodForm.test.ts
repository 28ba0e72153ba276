import fc from 'fast-check';
import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { TEST_LOCALE } from '../../../test/testLocale';
import { createNumberFormatter } from '../locale/numberFormatter';
import { GRAMS_PER_OUNCE } from '../units/units';
import { foodSchema } from './food';
import { createFoodFormSchema, createFoodFormValues, type FoodFormValues } from './foodForm';
import { createOwnFood } from './ownFood';

const formatter = createNumberFormatter(TEST_LOCALE);
const PER_30_G = { basis: 'perServing', servingAmount: '30' } as const;

function createNutrientValues(kcal: string, proteinG = '', carbG = '', fatG = '') {
  return { nutrients: { kcal, proteinG, carbG, fatG } };
}

function createPortionValues(label: string, amount: string) {
  return { portions: [{ portionId: null, label, amount }] };
}

function parseForm(changes: Partial<FoodFormValues>) {
  const initialValues = createFoodFormValues({ initialName: 'Granola' }, 'metric', formatter);
  const values = { ...initialValues, ...createNutrientValues('120'), ...changes };
  return createFoodFormSchema(values).safeParse(values);
}

function listErrors(changes: Partial<FoodFormValues>) {
  return parseForm(changes).error?.issues.map(({ path, message }) => [path.join('.'), message]);
}

test('the food form reads empty macros as 0', () => {
  expect(parseForm({}).data).toMatchObject({ proteinPer100: 0, carbPer100: 0, fatPer100: 0 });
});

test('the food form ignores an empty portion row', () => {
  expect(parseForm(createPortionValues(' ', '')).data?.portions).toEqual([]);
});

test('the food form trims a portion label', () => {
  expect(parseForm(createPortionValues(' bowl ', '45')).data?.portions).toEqual([
    { portionId: null, label: 'bowl', amount: 45 },
  ]);
});

test('the food form converts values per serving to values per 100', () => {
  expect(
    parseForm({ ...PER_30_G, ...createNutrientValues('120', '3', '18', '4,5') }).data,
  ).toMatchObject({
    kcalPer100: 400,
    proteinPer100: 10,
    carbPer100: 60,
    fatPer100: 15,
  });
});

test('the food form adds the serving size as a portion', () => {
  expect(parseForm(PER_30_G).data?.portions).toMatchObject([{ label: 'serving', amount: 30 }]);
});

test('the food form adds no serving portion beside a portion of the same size', () => {
  const draft = parseForm({ ...PER_30_G, ...createPortionValues('bar', '30') }).data;

  expect(draft?.portions).toMatchObject([{ label: 'bar' }]);
});

test.each<[string, string, Partial<FoodFormValues>]>([
  ['name', 'Give this food a name', { name: '  ' }],
  ['name', 'Use up to 60 characters', { name: 'x'.repeat(61) }],
  ['nutrients.kcal', 'Enter between 0 and 900 kcal', createNutrientValues('')],
  ['nutrients.kcal', 'Enter between 0 and 900 kcal', createNutrientValues('901')],
  [
    'nutrients.kcal',
    'Enter between 0 and 270 kcal',
    { ...PER_30_G, ...createNutrientValues('271') },
  ],
  ['nutrients.proteinG', 'Enter 0 to 100 g', createNutrientValues('120', '-1')],
  [
    'nutrients',
    'Protein, carbs and fat can’t add up to more than 100 g',
    createNutrientValues('500', '40', '40', '21'),
  ],
  ['servingAmount', 'Enter 1 to 2000 g. A guess is fine', { basis: 'perServing' }],
  ['portions.0.label', 'Name this portion', createPortionValues('', '50')],
  ['portions.0.amount', 'Enter an amount between 1 and 2000 g', createPortionValues('bowl', '0.5')],
  [
    'portions.0.amount',
    'Enter an amount between 1 and 2000 ml',
    { baseUnit: 'ml', ...createPortionValues('jug', '2001') },
  ],
])('the food form reports at %s: %s', (path, message, changes) => {
  expect(listErrors(changes)).toEqual([[path, message]]);
});

test('the food form reports the errors of all sections together', () => {
  const changes = {
    name: '',
    ...createNutrientValues('500', '60', '60'),
    ...createPortionValues('bowl', ''),
  };

  expect(listErrors(changes)?.map(([path]) => path)).toEqual([
    'name',
    'nutrients',
    'portions.0.amount',
  ]);
});

test('an unchanged food form yields the stored food at full precision', () => {
  const portions = [{ ...EGG_PORTION, amount: GRAMS_PER_OUNCE }];
  const food = { ...BOILED_EGG, kcalPer100: 433.3333333333, portions };
  const values = createFoodFormValues({ food }, 'metric', formatter);

  const draft = createFoodFormSchema(values, food).parse(values);

  expect(createOwnFood(draft, food, () => 'new-id')).toEqual(food);
});

test('pure fat typed per serving of any size yields a valid food', () => {
  const property = fc.property(fc.integer({ min: 10, max: 20_000 }), (decigrams) => {
    const servingAmount = String(decigrams / 10);
    const fields = createNutrientValues(String((decigrams * 9) / 10), '', '', servingAmount);
    const draft = parseForm({ basis: 'perServing', servingAmount, ...fields }).data!;
    expect(foodSchema.safeParse(createOwnFood(draft, undefined, () => 'id')).error).toBeUndefined();
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['a new food', 'perServing', undefined],
  ['a stored food', 'per100', BOILED_EGG],
])('createFoodFormValues in imperial gives %s the basis %s', (_, expectedBasis, food) => {
  expect(createFoodFormValues({ food }, 'imperial', formatter).basis).toBe(expectedBasis);
});
