import { createRegularReadings } from '../../../test/sampleWeights';
import { calculateWeightRate } from './weightRate';

const TODAY = '2027-01-09';

test('calculateWeightRate returns the least-squares slope and the fitted weight', () => {
  const readings = createRegularReadings([71, 69, 70, 68], TODAY, 7);

  expect(calculateWeightRate(readings, TODAY)).toEqual({
    kgPerWeek: expect.closeTo(-0.8),
    fittedKg: expect.closeTo(68.3),
  });
});

test('calculateWeightRate ignores a reading that is 28 days old', () => {
  const readings = createRegularReadings([99, 70, 70, 70, 70], TODAY, 7);

  expect(calculateWeightRate(readings, TODAY)?.kgPerWeek).toBe(0);
});

test.each([
  ['no readings', []],
  ['2 readings', createRegularReadings([70, 69], TODAY, 20)],
  ['a span of 13 days', createRegularReadings(Array(14).fill(70), TODAY)],
  ['stale readings', createRegularReadings([70, 69, 68], '2026-12-20', 7)],
])('calculateWeightRate returns null for %s', (_, readings) => {
  expect(calculateWeightRate(readings, TODAY)).toBeNull();
});
