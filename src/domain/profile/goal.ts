import type { LocalDate } from '../dates/localDate';
import { roundToDecimals } from '../numbers/arithmetic';
import type { GoalDirection, Profile } from './profile';

/** Within this distance of the goal, passing it does not reverse the direction. */
const GOAL_TOLERANCE_KG = 1;

type Goal = Pick<Profile, 'goalWeightKg' | 'goalDirection' | 'goalSetDate'>;
type GoalState = Pick<Profile, 'currentWeightKg' | 'goalWeightKg' | 'goalDirection'>;

function deriveGoalDirection(currentWeightKg: number, goalWeightKg: number): GoalDirection {
  if (goalWeightKg === currentWeightKg) return 'maintain';
  return goalWeightKg < currentWeightKg ? 'lose' : 'gain';
}

export function createGoal(currentWeightKg: number, goalWeightKg: number, today: LocalDate): Goal {
  const goalDirection = deriveGoalDirection(currentWeightKg, goalWeightKg);
  return { goalWeightKg, goalDirection, goalSetDate: today };
}

/** Returns the direction in effect: `maintain` at the goal and up to 1 kg past it. */
export function resolveGoalDirection(state: GoalState): GoalDirection {
  const direction = deriveGoalDirection(state.currentWeightKg, state.goalWeightKg);
  const distanceKg = roundToDecimals(Math.abs(state.currentWeightKg - state.goalWeightKg), 3);
  return distanceKg > GOAL_TOLERANCE_KG || direction === state.goalDirection
    ? direction
    : 'maintain';
}
