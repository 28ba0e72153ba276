import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { calculateNutrients, getDefaultServing, normalizeServing, UNIT_PORTIONS } from './serving';

const GRAM = UNIT_PORTIONS.metric.g;

test('calculateNutrients scales the per-100 values without rounding', () => {
  expect(calculateNutrients(BOILED_EGG, { portion: EGG_PORTION, quantity: 3 })).toEqual({
    kcal: 232.5,
    proteinG: 18.9,
    carbG: 1.65,
    fatG: 15.9,
  });
});

test('getDefaultServing is 1 of the first portion', () => {
  expect(getDefaultServing(BOILED_EGG)).toEqual({ portion: EGG_PORTION, quantity: 1 });
});

test('getDefaultServing is 100 of the base unit for a food without portions', () => {
  expect(getDefaultServing({ ...BOILED_EGG, baseUnit: 'ml', portions: [] })).toEqual({
    portion: UNIT_PORTIONS.metric.ml,
    quantity: 100,
  });
});

test.each([0.25, 3.5, 20])(
  'normalizeServing keeps the quantity %d of a named portion',
  (quantity) => {
    const serving = { portion: EGG_PORTION, quantity };

    expect(normalizeServing(serving, 'g')).toEqual(serving);
  },
);

test.each([
  [0.3, 15],
  [30, 1500],
])('normalizeServing converts %d eggs to %d g', (quantity, expectedGrams) => {
  expect(normalizeServing({ portion: EGG_PORTION, quantity }, 'g')).toEqual({
    portion: GRAM,
    quantity: expectedGrams,
  });
});

test.each([
  [0.5, GRAM],
  [2001, GRAM],
  [71, UNIT_PORTIONS.imperial.g],
  [41, EGG_PORTION],
])('normalizeServing returns null for %d of %j', (quantity, portion) => {
  expect(normalizeServing({ portion, quantity }, 'g')).toBeNull();
});
