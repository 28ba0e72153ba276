import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { foodSchema } from './food';

test.each([
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }],
  ['901 kcal', { kcalPer100: 901 }],
  ['a negative macro', { fatPer100: -1 }],
  ['a macro sum above 100', { proteinPer100: 50, carbPer100: 50, fatPer100: 0.1 }],
  ['a portion of 2001 g', { portions: [{ ...EGG_PORTION, amount: 2001 }] }],
])('foodSchema rejects %s', (_, changes) => {
  expect(foodSchema.safeParse({ ...BOILED_EGG, ...changes }).success).toBe(false);
});

test('foodSchema accepts a macro sum that exceeds 100 only by floating-point error', () => {
  const macros = { proteinPer100: 0.2, carbPer100: 83.9, fatPer100: 15.9 };

  expect(foodSchema.safeParse({ ...BOILED_EGG, ...macros }).success).toBe(true);
});
