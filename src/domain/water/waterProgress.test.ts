import { ML_PER_FLUID_OUNCE } from '../units/units';
import {
  calculateGlassFractions,
  calculateRemainingWaterMl,
  GLASS_ML,
  isWaterGoalReached,
} from './waterProgress';

test.each([
  { totalMl: 1500, expectedMl: 950 },
  { totalMl: 2450, expectedMl: 0 },
  { totalMl: 2750, expectedMl: -300 },
])('$totalMl of 2450 ml leaves $expectedMl ml', ({ totalMl, expectedMl }) => {
  expect(calculateRemainingWaterMl(totalMl, { waterGoalMl: 2450, unit: 'metric' })).toBe(
    expectedMl,
  );
});

test('1 ml under a metric goal does not reach it', () => {
  expect(isWaterGoalReached(2449, { waterGoalMl: 2450, unit: 'metric' })).toBe(false);
});

test('a total that displays as the goal in fl oz reaches it', () => {
  const totalMl = 82.8 * ML_PER_FLUID_OUNCE;

  expect(isWaterGoalReached(totalMl, { waterGoalMl: 2450, unit: 'imperial' })).toBe(true);
});

test.each([
  { totalMl: 0, waterGoalMl: 500, expectedFractions: [0, 0] },
  { totalMl: 375, waterGoalMl: 750, expectedFractions: [1, 0.5, 0] },
  { totalMl: 550, waterGoalMl: 600, expectedFractions: [1, 1, 0.5] },
  { totalMl: 600, waterGoalMl: 600, expectedFractions: [1, 1, 1] },
  { totalMl: 4000, waterGoalMl: 500, expectedFractions: [1, 1] },
])('$totalMl of $waterGoalMl ml fills the glasses to $expectedFractions', (testCase) => {
  const { totalMl, waterGoalMl, expectedFractions } = testCase;

  expect(calculateGlassFractions(totalMl, { waterGoalMl, unit: 'metric' })).toEqual(
    expectedFractions,
  );
});

test('8 glasses of 8 fl oz fill a goal of 64 fl oz that is stored as whole ml', () => {
  const goal = { waterGoalMl: 1893, unit: 'imperial' } as const;

  expect(calculateGlassFractions(8 * GLASS_ML.imperial, goal)).toEqual(Array(8).fill(1));
});
