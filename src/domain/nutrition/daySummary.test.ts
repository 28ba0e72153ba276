import {
  calculateDayProgress,
  calculateProjectedNutrients,
  calculateProjectedRemainingKcal,
  calculateRemainingGrams,
  calculateRemainingKcal,
  type DaySummary,
} from './daySummary';

const SUMMARY: DaySummary = {
  date: '2027-01-09',
  targets: { kcal: 1647, proteinG: 112, carbG: 176, fatG: 55 },
  eaten: { kcal: 1012, proteinG: 73.5, carbG: 105, fatG: 60 },
  planned: { kcal: 367, proteinG: 39, carbG: 0, fatG: 22 },
  eatenEntryCount: 5,
  exerciseKcal: 214,
};

test('calculateRemainingKcal is the target minus eaten food plus exercise', () => {
  expect(calculateRemainingKcal(SUMMARY)).toBe(849);
});

test('calculateRemainingKcal is negative over the budget', () => {
  expect(calculateRemainingKcal({ ...SUMMARY, eaten: { ...SUMMARY.eaten, kcal: 1981 } })).toBe(
    -120,
  );
});

test('calculateProjectedRemainingKcal also subtracts planned food', () => {
  expect(calculateProjectedRemainingKcal(SUMMARY)).toBe(482);
});

test('calculateProjectedNutrients adds planned food to eaten food', () => {
  expect(calculateProjectedNutrients(SUMMARY)).toEqual({
    kcal: 1379,
    proteinG: 112.5,
    carbG: 105,
    fatG: 82,
  });
});

test('calculateRemainingGrams subtracts the rounded eaten grams', () => {
  expect(calculateRemainingGrams(SUMMARY, 'proteinG')).toBe(38);
});

test('calculateRemainingGrams is negative over the target', () => {
  expect(calculateRemainingGrams(SUMMARY, 'fatG')).toBe(-5);
});

test('calculateDayProgress measures kcal against the target plus exercise', () => {
  expect(calculateDayProgress(SUMMARY, 'kcal')).toEqual({
    fraction: 1012 / 1861,
    projectedFraction: 1379 / 1861,
  });
});

test('calculateDayProgress stops at 1 over the target', () => {
  expect(calculateDayProgress(SUMMARY, 'fatG')).toEqual({ fraction: 1, projectedFraction: 1 });
});
