import { calculateGoalProgress, forecastGoalDate, getProgressDirection } from './goalProgress';

const TODAY = '2027-01-09';
const GOAL = {
  currentWeightKg: 68,
  goalWeightKg: 62,
  goalDirection: 'lose',
  unit: 'metric',
} as const;

test.each([
  ['lose', 70, 68, { status: 'inProgress', distanceKg: 6, fraction: 0.25 }],
  ['lose', 70, 72, { status: 'inProgress', changeSinceStartKg: 2, fraction: 0 }],
  ['lose', 70, 62, { status: 'reached', distanceKg: 0, fraction: 1 }],
  ['lose', 70, 60, { status: 'reached', distanceKg: 2, fraction: 1 }],
  ['gain', 58, 61, { status: 'inProgress', fraction: 0.75 }],
  ['gain', 58, 62.5, { status: 'reached' }],
  ['maintain', 62, 63, { status: 'maintaining', fraction: 1 }],
  ['maintain', 62, 64, { status: 'inProgress', distanceKg: 2, fraction: 0 }],
] as const)(
  'a goal to %s from %d kg to 62 kg, at %d kg, has the progress %j',
  (goalDirection, startKg, currentWeightKg, expectedProgress) => {
    const state = { ...GOAL, goalDirection, currentWeightKg };

    expect(calculateGoalProgress(state, startKg)).toMatchObject(expectedProgress);
  },
);

test.each([
  [61.9, 'lose'],
  [60, 'gain'],
])('at %d kg, progress towards a goal of losing to 62 kg is to %s', (currentWeightKg, expected) => {
  expect(getProgressDirection({ ...GOAL, currentWeightKg })).toBe(expected);
});

test.each([
  [null, { kind: 'noRate' }],
  [
    { kgPerWeek: -0.5, fittedKg: 68 },
    { kind: 'date', date: '2027-04-03' },
  ],
  [
    { kgPerWeek: -0.5, fittedKg: 61.8 },
    { kind: 'date', date: '2027-01-10' },
  ],
  [{ kgPerWeek: -0.05, fittedKg: 68 }, { kind: 'tooDistant' }],
  [{ kgPerWeek: 0, fittedKg: 68 }, { kind: 'notApproaching' }],
  [{ kgPerWeek: 0.3, fittedKg: 68 }, { kind: 'notApproaching' }],
])('the rate %j gives the forecast %j', (rate, expectedForecast) => {
  expect(forecastGoalDate(GOAL, rate, TODAY, TODAY)).toEqual(expectedForecast);
});

test.each([
  ['2027-01-03', 'date'],
  ['2027-01-02', 'stale'],
])('a latest reading on %s gives a forecast of kind %s', (latestReadingDate, expectedKind) => {
  const rate = { kgPerWeek: -0.5, fittedKg: 68 };

  expect(forecastGoalDate(GOAL, rate, latestReadingDate, TODAY).kind).toBe(expectedKind);
});
