import { calculateTargets, type TargetInputs } from './targets';

const TODAY = '2027-01-09';
const INPUTS: TargetInputs = {
  sex: 'female',
  birthYear: 1990,
  heightCm: 165,
  currentWeightKg: 70,
  goalWeightKg: 62,
  goalDirection: 'lose',
  activityLevel: 'moderate',
  unit: 'metric',
};

test('calculateTargets matches the documented example', () => {
  expect(calculateTargets(INPUTS, TODAY)).toEqual({
    kcal: 1647,
    proteinG: 112,
    carbG: 176,
    fatG: 55,
  });
});

test.each<[string, Partial<TargetInputs>, number]>([
  ['a male', { sex: 'male' }, 1904],
  ['a gain goal', { goalWeightKg: 75, goalDirection: 'gain' }, 2447],
  ['a maintain goal', { goalWeightKg: 70, goalDirection: 'maintain' }, 2147],
  ['the highest activity level', { activityLevel: 'very' }, 2132],
])('calculateTargets adjusts kcal for %s', (_, changes, expectedKcal) => {
  expect(calculateTargets({ ...INPUTS, ...changes }, TODAY).kcal).toBe(expectedKcal);
});

test('the kcal target is at least 1200', () => {
  expect(calculateTargets({ ...INPUTS, activityLevel: 'sedentary' }, TODAY).kcal).toBe(1200);
});

test('the carb target is never negative', () => {
  const changes = { currentWeightKg: 150, heightCm: 100, birthYear: 1917 };
  expect(calculateTargets({ ...INPUTS, ...changes, activityLevel: 'sedentary' }, TODAY).carbG).toBe(
    0,
  );
});
