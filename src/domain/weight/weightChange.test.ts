import { createReadings, KILOGRAM } from '../../../test/sampleWeights';
import {
  calculateAverageChanges,
  calculateDisplayedChangeKg,
  classifyChange,
} from './weightChange';

const READINGS = createReadings({
  '2026-12-08': 72,
  '2026-12-31': 71,
  '2027-01-02': 70,
  '2027-01-09': 69,
});

test.each([
  [-1, 'lose', 'towardsGoal'],
  [1, 'lose', 'awayFromGoal'],
  [1, 'gain', 'towardsGoal'],
  [-1, 'gain', 'awayFromGoal'],
  [0, 'lose', 'neutral'],
  [1, 'maintain', 'neutral'],
] as const)('a change of %d with a goal to %s is %s', (change, direction, expectedEffect) => {
  expect(classifyChange(change, direction)).toBe(expectedEffect);
});

test('calculateDisplayedChangeKg is the difference of the rounded weights', () => {
  expect(calculateDisplayedChangeKg(70.04, 70.06, KILOGRAM)).toBeCloseTo(0.1);
});

test('calculateAverageChanges compares the averages at both ends of each period', () => {
  const changes = calculateAverageChanges(READINGS, '2027-01-09');

  expect(changes.map((change) => change.changeKg)).toEqual([-1.5, -3, null]);
});

test('a period that starts before the readings names the date from which it has a change', () => {
  expect(calculateAverageChanges(READINGS, '2027-01-09')[2]?.availableDate).toBe('2027-03-08');
});

test('calculateAverageChanges has no change without a current average', () => {
  const changes = calculateAverageChanges(READINGS, '2027-01-16');

  expect(changes.map((change) => change.changeKg)).toEqual([null, null, null]);
});
