import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { TEST_LOCALE } from '../../../test/testLocale';
import { createNumberFormatter } from '../locale/numberFormatter';
import { formatFoodSummary, formatServingDetail } from './foodText';
import { UNIT_PORTIONS } from './serving';

const formatter = createNumberFormatter(TEST_LOCALE);

test.each([
  ['metric', '155 kcal per 100 g · Free range'],
  ['imperial', '44 kcal per oz · Free range'],
] as const)('formatFoodSummary in %s returns %j', (unitSystem, expectedText) => {
  const food = { ...BOILED_EGG, description: 'Free range' };

  expect(formatFoodSummary(food, unitSystem, formatter)).toBe(expectedText);
});

test.each([
  ['100 g · 155 kcal', 2, EGG_PORTION, 'metric'],
  ['212 kcal', 137, UNIT_PORTIONS.metric.g, 'metric'],
  ['113 g · 176 kcal', 4, UNIT_PORTIONS.imperial.g, 'imperial'],
] as const)('formatServingDetail returns %j', (expectedText, quantity, portion, unitSystem) => {
  expect(formatServingDetail(BOILED_EGG, { portion, quantity }, unitSystem, formatter)).toBe(
    expectedText,
  );
});
