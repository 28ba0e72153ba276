import { EGG_PORTION } from '../../../test/sampleFoods';
import type { Portion } from './food';
import { UNIT_PORTIONS } from './serving';
import { createServingFormSchema } from './servingForm';

const GRAM = UNIT_PORTIONS.metric.g;

function parseServing(quantity: string, portion: Portion, storedQuantity?: number) {
  return createServingFormSchema('g', storedQuantity).safeParse({ portion, quantity });
}

test('the serving form reads a decimal comma', () => {
  expect(parseServing('1,5', EGG_PORTION).data).toEqual({ portion: EGG_PORTION, quantity: 1.5 });
});

test('the serving form converts a quantity between quarters to its weight', () => {
  expect(parseServing('1.3', EGG_PORTION).data).toEqual({ portion: GRAM, quantity: 65 });
});

test('the serving form keeps the precision of an unchanged stored quantity', () => {
  expect(parseServing('52.67', GRAM, 158 / 3).data?.quantity).toBe(158 / 3);
});

test.each([
  ['', 'Enter a quantity between 0.25 and 20', EGG_PORTION],
  ['0', 'Enter a quantity between 0.25 and 20', EGG_PORTION],
  ['20.25', 'Enter a quantity between 0.25 and 20', EGG_PORTION],
  ['1e1', 'Enter a quantity between 0.25 and 20', EGG_PORTION],
  ['2001', 'Enter an amount between 1 and 2000 g', GRAM],
  ['71', 'Enter an amount between 0.1 and 70.5 oz', UNIT_PORTIONS.imperial.g],
  ['2.3', 'Enter this in quarters, such as 1.25 or 1.5', { ...EGG_PORTION, amount: 900 }],
])('the serving form refuses %j with %j', (quantity, message, portion) => {
  expect(parseServing(quantity, portion).error?.issues).toMatchObject([
    { path: ['quantity'], message },
  ]);
});
