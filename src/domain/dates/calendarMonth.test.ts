import { listMonthWeeks, shiftMonth } from './calendarMonth';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
])('shiftMonth(%s, %d) returns %s', (date, monthCount, expectedDate) => {
  expect(shiftMonth(date, monthCount)).toBe(expectedDate);
});

test('listMonthWeeks covers a month that spans 6 weeks', () => {
  const dates = listMonthWeeks('2027-05-20', 1).flat();
  expect([dates.at(0), dates.at(-1)]).toEqual(['2027-04-26', '2027-06-06']);
});
