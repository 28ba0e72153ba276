import { resolveGoalDirection } from './goal';

test.each([
  ['lose', 62.1, 'lose'],
  ['lose', 62, 'maintain'],
  ['lose', 61.9, 'maintain'],
  ['lose', 61, 'maintain'],
  ['lose', 60.9, 'gain'],
  ['gain', 61.9, 'gain'],
  ['gain', 62.5, 'maintain'],
  ['maintain', 63, 'maintain'],
  ['maintain', 63.1, 'lose'],
] as const)(
  'a %s goal of 62 kg at %d kg resolves to %s',
  (goalDirection, currentWeightKg, expectedDirection) => {
    const state = { goalDirection, currentWeightKg, goalWeightKg: 62 };
    expect(resolveGoalDirection(state)).toBe(expectedDirection);
  },
);
