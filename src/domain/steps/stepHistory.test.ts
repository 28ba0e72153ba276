import type { DailySteps } from './dailySteps';
import { calculateStepAverage } from './stepHistory';

const TODAY_RECORD: DailySteps = { date: '2027-01-09', steps: 300, source: 'history' };

test('calculateStepAverage excludes today and live counts', () => {
  const records: DailySteps[] = [
    { date: '2027-01-04', steps: 6000, source: 'history' },
    { date: '2027-01-07', steps: 9000, source: 'history' },
    { date: '2027-01-08', steps: 120, source: 'live' },
    TODAY_RECORD,
  ];

  expect(calculateStepAverage(records, '2027-01-09')).toEqual({ stepsPerDay: 7500, dayCount: 2 });
});

test('calculateStepAverage returns null without a whole day', () => {
  expect(calculateStepAverage([TODAY_RECORD], '2027-01-09')).toBeNull();
});
