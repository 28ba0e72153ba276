import { setTimeZone } from '../../../test/setTimeZone';
import { addDays, countDaysBetween, getWeekStart, listDates, toLocalDate } from './localDate';

test.each([
  ['America/Los_Angeles', '2027-01-10T07:30Z'],
  ['Pacific/Auckland', '2027-01-08T11:30Z'],
])('toLocalDate uses the local date in %s', (timeZone, utcTime) => {
  setTimeZone(timeZone);
  expect(toLocalDate(Date.parse(utcTime))).toBe('2027-01-09');
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %d) returns %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('listDates repeats no date across the end of DST', () => {
  setTimeZone('Europe/Berlin');
  expect(listDates('2027-10-30', 3)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

test('countDaysBetween is an integer across the start of DST', () => {
  setTimeZone('Europe/Berlin');
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('getWeekStart with firstWeekday %d returns %s', (firstWeekday, expectedDate) => {
  expect(getWeekStart('2027-01-09', firstWeekday)).toBe(expectedDate);
});
