import type { LocalDate } from '../dates/localDate';
import { roundToDecimals } from '../numbers/arithmetic';
import { DISPLAY_UNITS } from '../units/units';
import { calculateDisplayedChangeKg } from '../weight/weightChange';
import type { GoalDirection, Profile } from './profile';

/** Within this distance of the goal, passing it does not reverse the direction. */
const GOAL_TOLERANCE_KG = 1;

type Goal = Pick<Profile, 'goalWeightKg' | 'goalDirection' | 'goalSetDate'>;
export type GoalWeights = Pick<Profile, 'currentWeightKg' | 'goalWeightKg' | 'unit'>;
export type GoalState = GoalWeights & Pick<Profile, 'goalDirection'>;

/** Returns the signed change that reaches the goal: 0 when both weights display the same. */
export function calculateRemainingKg({ currentWeightKg, goalWeightKg, unit }: GoalWeights): number {
  return calculateDisplayedChangeKg(currentWeightKg, goalWeightKg, DISPLAY_UNITS[unit].weight);
}

function deriveGoalDirection(weights: GoalWeights): GoalDirection {
  const remainingKg = calculateRemainingKg(weights);
  if (remainingKg === 0) return 'maintain';
  return remainingKg < 0 ? 'lose' : 'gain';
}

export function createGoal(weights: GoalWeights, today: LocalDate): Goal {
  const goalDirection = deriveGoalDirection(weights);
  return { goalWeightKg: weights.goalWeightKg, goalDirection, goalSetDate: today };
}

/** Returns whether the weight is at or past a goal to lose or to gain. */
export function isGoalReached(state: GoalState): boolean {
  return state.goalDirection !== 'maintain' && deriveGoalDirection(state) !== state.goalDirection;
}

/** Returns the direction in effect: `maintain` at the goal and up to 1 kg past it. */
export function resolveGoalDirection(state: GoalState): GoalDirection {
  const direction = deriveGoalDirection(state);
  const distanceKg = roundToDecimals(Math.abs(state.currentWeightKg - state.goalWeightKg), 3);
  return distanceKg > GOAL_TOLERANCE_KG || direction === state.goalDirection
    ? direction
    : 'maintain';
}
