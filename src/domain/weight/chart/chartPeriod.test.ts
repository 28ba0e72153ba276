import { getPeriodStartDate } from './chartPeriod';

test.each([
  [30, '2026-01-01', '2026-12-11'],
  ['all', '2026-01-01', '2026-01-01'],
  [30, '2026-12-28', '2026-12-28'],
  [30, '2027-01-09', '2027-01-03'],
] as const)(
  'period %s with a first entry on %s starts on %s',
  (period, firstEntryDate, expectedDate) => {
    expect(getPeriodStartDate(period, firstEntryDate, '2027-01-09')).toBe(expectedDate);
  },
);
