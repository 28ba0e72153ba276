import { calculateDefaultWaterGoalMl } from './profile';

test.each([
  [70, 2450],
  [68, 2400],
  [200, 6000],
])('the default water goal at %d kg is %d ml', (weightKg, expectedMl) => {
  expect(calculateDefaultWaterGoalMl(weightKg)).toBe(expectedMl);
});
