import { EGG_PORTION } from '../../../test/sampleFoods';
import { listPortionOptions, listUnitPortions } from './portionOptions';
import { UNIT_PORTIONS } from './serving';

test.each([
  ['g', 'metric', ['g']],
  ['ml', 'imperial', ['fl oz', 'ml']],
] as const)('listUnitPortions for %s in %s is %j', (baseUnit, unitSystem, expectedLabels) => {
  expect(listUnitPortions(baseUnit, unitSystem).map(({ label }) => label)).toEqual(expectedLabels);
});

test('listPortionOptions removes duplicates', () => {
  expect(listPortionOptions([EGG_PORTION, { ...EGG_PORTION }])).toEqual([EGG_PORTION]);
});

test('listPortionOptions keeps both versions of a resized portion', () => {
  const portions = [EGG_PORTION, { ...EGG_PORTION, amount: 60 }];

  expect(listPortionOptions(portions)).toEqual(portions);
});

test('listPortionOptions puts named portions before unit portions', () => {
  const gram = UNIT_PORTIONS.metric.g;

  expect(listPortionOptions([gram, EGG_PORTION])).toEqual([EGG_PORTION, gram]);
});
