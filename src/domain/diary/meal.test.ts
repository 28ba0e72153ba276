import { setTimeZone } from '../../../test/setTimeZone';
import { getMealForTime } from './meal';

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['14:59', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['21:59', 'dinner'],
  ['22:00', 'snack'],
])('getMealForTime at %s returns %s', (time, expectedMeal) => {
  expect(getMealForTime(Date.parse(`2027-01-09T${time}`))).toBe(expectedMeal);
});

test('getMealForTime uses the local time zone', () => {
  setTimeZone('America/Los_Angeles');

  expect(getMealForTime(Date.parse('2027-01-09T18:00Z'))).toBe('breakfast');
});
