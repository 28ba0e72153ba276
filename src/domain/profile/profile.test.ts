import { convertFromMetric, DISPLAY_UNITS, KG_PER_POUND } from '../units/units';
import { calculateDefaultWaterGoalMl } from './profile';

test.each([
  [70, 2450],
  [68, 2400],
  [200, 6000],
])('the default water goal at %d kg is %d ml', (weightKg, expectedMl) => {
  expect(calculateDefaultWaterGoalMl(weightKg, 'metric')).toBe(expectedMl);
});

test('the default water goal in imperial units is a whole number of fluid ounces', () => {
  const goalMl = calculateDefaultWaterGoalMl(152 * KG_PER_POUND, 'imperial');

  expect(convertFromMetric(goalMl, DISPLAY_UNITS.imperial.volume)).toBe(82);
});
