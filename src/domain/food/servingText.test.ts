import { TEST_LOCALE } from '../../../test/testLocale';
import { createNumberFormatter } from '../locale/numberFormatter';
import { UNIT_PORTIONS } from './serving';
import { formatPortionTitle, formatServing, formatServingAmount } from './servingText';

const formatter = createNumberFormatter(TEST_LOCALE);

function createServing(quantity: number, label: string, amount = 50) {
  return { portion: { id: 'portion', label, amount }, quantity };
}

describe.each<[string, [number, string, string][]]>([
  [
    'writes quarters as fractions',
    [
      [0.25, 'pizza', '¼ pizza'],
      [1.5, 'bowl', '1½ bowls'],
      [2.75, 'slice', '2¾ slices'],
    ],
  ],
  [
    'pluralizes the head noun',
    [
      [1, 'glass', '1 glass'],
      [2, 'glass', '2 glasses'],
      [2, 'large egg', '2 large eggs'],
      [2, 'cup, chopped', '2 cups, chopped'],
      [2, 'slice of cake', '2 slices of cake'],
      [2, 'scoop (level)', '2 scoops (level)'],
      [2, 'pumpkin seed', '2 pumpkin seeds'],
      [2, 'leaf', '2 leaves'],
      [2, 'large chilli', '2 large chillies'],
      [2, 'mango', '2 mangoes'],
    ],
  ],
  [
    'leaves adjectives and symbols unchanged',
    [
      [2, 'large', '2 large'],
      [2, 'tbsp', '2 tbsp'],
      [2, 'tsp heaped', '2 tsp heaped'],
      [2, 'миска', '2 миска'],
    ],
  ],
  [
    'multiplies the count in a label',
    [
      [1, '1 egg', '1 egg'],
      [2, '1 egg', '2 eggs'],
      [2, '2 biscuits', '4 biscuits'],
      [0.5, '2 biscuits', '1 biscuit'],
      [0.5, '2 cookies', '1 cookie'],
      [2, 'a handful', '2 handfuls'],
      [3, 'One slice', '3 slices'],
    ],
  ],
  [
    'uses a multiplication sign where a number cannot precede the label',
    [
      [2, '330 ml can', '2 × 330 ml can'],
      [2, '30 g bag', '2 × 30 g bag'],
      [2, '1/2 cup', '2 × 1/2 cup'],
      [1.5, 'my bowl', '1½ × my bowl'],
      [2, 'Gran’s mug', '2 × Gran’s mug'],
      [2, 'half a pizza', '2 × half a pizza'],
    ],
  ],
])('formatServing %s', (_, cases) => {
  test.each(cases)('%d of %j is %j', (quantity, label, expectedText) => {
    expect(formatServing(createServing(quantity, label), formatter)).toBe(expectedText);
  });
});

test.each([
  ['137 g', UNIT_PORTIONS.metric.g, 137],
  ['52.7 g', UNIT_PORTIONS.metric.g, 158 / 3],
  ['1.25 oz', UNIT_PORTIONS.imperial.g, 1.25],
])('formatServing writes an exact amount as %j', (expectedText, portion, quantity) => {
  expect(formatServing({ portion, quantity }, formatter)).toBe(expectedText);
});

test.each([
  [300, 'g', 'metric', '300 g'],
  [466.5, 'g', 'metric', '467 g'],
  [4.2, 'g', 'metric', '4.2 g'],
  [500, 'ml', 'imperial', '16.9 fl oz'],
  [250, 'ml', 'imperial', '8.5 fl oz'],
  [1.2, 'g', 'imperial', '0.04 oz'],
] as const)('formatServingAmount writes %d %s in %s as %j', (amount, baseUnit, unit, expected) => {
  const serving = createServing(1, 'piece', amount);

  expect(formatServingAmount(serving, baseUnit, unit, formatter)).toBe(expected);
});

test.each([
  ['Large egg', createServing(1, 'large egg').portion],
  ['Fluid ounces', UNIT_PORTIONS.imperial.ml],
])('formatPortionTitle returns %j', (expectedTitle, portion) => {
  expect(formatPortionTitle(portion)).toBe(expectedTitle);
});
