import { DISPLAY_UNITS } from '../units/units';
import { getActivityTitle, sumActivityTotals } from './activityHistory';

test.each([
  ['03:59', 'Night run'],
  ['04:00', 'Morning run'],
  ['12:00', 'Afternoon run'],
  ['17:00', 'Evening run'],
  ['22:00', 'Night run'],
])('getActivityTitle at %s is %s', (time, expectedTitle) => {
  const startedAt = Date.parse(`2027-01-09T${time}`);

  expect(getActivityTitle({ type: 'run', startedAt })).toBe(expectedTitle);
});

test('sumActivityTotals adds the rounded values that the rows display', () => {
  const distanceUnit = { ...DISPLAY_UNITS.metric.distance, decimalCount: 1 };
  const activities = Array(7).fill({ distanceM: 960, kcal: 10.5 });

  expect(sumActivityTotals(activities, distanceUnit)).toEqual({ distanceM: 7000, kcal: 77 });
});
