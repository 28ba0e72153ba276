import { listDates } from '../dates/localDate';
import type { DaySummary } from './daySummary';
import { calculateWeeklyAverage } from './weeklyAverage';

function createWeek(kcalByDay: readonly number[]): DaySummary[] {
  return listDates('2027-01-04', 7).map((date, index) => {
    const kcal = kcalByDay[index] ?? 0;
    return {
      date,
      targets: { kcal: 1600, proteinG: 112, carbG: 0, fatG: 0 },
      eaten: { kcal, proteinG: kcal / 20, carbG: 0, fatG: 0 },
      planned: { kcal: 900, proteinG: 0, carbG: 0, fatG: 0 },
      eatenEntryCount: kcal > 0 ? 1 : 0,
      exerciseKcal: 0,
    };
  });
}

test.each([
  ['empty days', [1650, 0, 1650, 1650, 0, 1650, 1650], '2027-01-11', { kcal: 1650, dayCount: 5 }],
  [
    'an unfinished today',
    [1500, 1700, 300],
    '2027-01-06',
    { kcal: 1600, proteinG: 80, isTodayExcluded: true },
  ],
  ['only today', [0, 0, 300], '2027-01-06', { kcal: 300, dayCount: 1, isTodayExcluded: false }],
  ['a future day', [1500, 0, 0, 400], '2027-01-06', { kcal: 1500, dayCount: 1 }],
])(
  'calculateWeeklyAverage counts the finished days of a week with %s',
  (_, kcalByDay, today, expected) => {
    expect(calculateWeeklyAverage(createWeek(kcalByDay), today)).toMatchObject(expected);
  },
);

test('a week with only planned entries has no average', () => {
  expect(calculateWeeklyAverage(createWeek([]), '2027-01-09')).toBeNull();
});
