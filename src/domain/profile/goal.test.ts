import { KG_PER_POUND } from '../units/units';
import { createGoal, isGoalReached, resolveGoalDirection } from './goal';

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
    const state = { goalDirection, currentWeightKg, goalWeightKg: 62, unit: 'metric' } as const;
    expect(resolveGoalDirection(state)).toBe(expectedDirection);
  },
);

describe('a weight that is 6 g above the goal but displays the same', () => {
  const state = {
    currentWeightKg: 136.7 * KG_PER_POUND,
    goalWeightKg: 62,
    goalDirection: 'lose',
    unit: 'imperial',
  } as const;

  test('reaches the goal', () => {
    expect(isGoalReached(state)).toBe(true);
  });

  test('resolves to maintain', () => {
    expect(resolveGoalDirection(state)).toBe('maintain');
  });

  test('creates a goal to maintain', () => {
    expect(createGoal(state, '2027-01-09').goalDirection).toBe('maintain');
  });
});
