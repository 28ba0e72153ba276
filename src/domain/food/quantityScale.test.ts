import fc from 'fast-check';
import { EGG_PORTION } from '../../../test/sampleFoods';
import { convertQuantity, stepQuantity } from './quantityScale';
import { normalizeServing, UNIT_PORTIONS } from './serving';

const PORTIONS = {
  egg: EGG_PORTION,
  bowl: { id: 'bowl', label: 'bowl', amount: 200 },
  g: UNIT_PORTIONS.metric.g,
  oz: UNIT_PORTIONS.imperial.g,
};

test.each([
  [1, 'egg', 1, 1.25],
  [1, 'egg', -1, 0.75],
  [1.3, 'egg', 1, 1.5],
  [1.3, 'egg', -1, 1.25],
  [0.25, 'egg', -1, 0.25],
  [20, 'egg', 1, 20],
  [137, 'g', 1, 140],
  [5, 'g', -1, 1],
] as const)(
  'stepQuantity moves %d %s in direction %d to %d',
  (quantity, name, direction, expected) => {
    expect(stepQuantity({ portion: PORTIONS[name], quantity }, direction)).toBe(expected);
  },
);

test('stepQuantity always returns a quantity that is logged unchanged', () => {
  const property = fc.property(
    fc.constantFrom(...Object.values(PORTIONS)),
    fc.double({ min: 0, max: 3000, noNaN: true }),
    fc.constantFrom(1, -1),
    (portion, quantity, direction) => {
      const serving = { portion, quantity: stepQuantity({ portion, quantity }, direction) };
      expect(normalizeServing(serving, 'g')).toEqual(serving);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  [2, 'egg', 2, 'bowl'],
  [1.5, 'bowl', 300, 'g'],
  [1.25, 'egg', 63, 'g'],
  [100, 'g', 3.5, 'oz'],
  [137, 'g', 1, 'egg'],
  [20, 'bowl', 2000, 'g'],
] as const)('convertQuantity changes %d %s to %d %s', (quantity, name, expected, nextName) => {
  expect(convertQuantity({ portion: PORTIONS[name], quantity }, PORTIONS[nextName])).toBe(expected);
});
