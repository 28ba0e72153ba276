import { addDays, DAYS_PER_WEEK, type LocalDate } from '../dates/localDate';
import { calculateFraction } from '../numbers/arithmetic';
import {
  calculateRemainingKg,
  isGoalReached,
  resolveGoalDirection,
  type GoalState,
} from '../profile/goal';
import type { GoalDirection } from '../profile/profile';
import { DISPLAY_UNITS } from '../units/units';
import { getWindowStartDate } from './movingAverage';
import { calculateDisplayedChangeKg, classifyChange } from './weightChange';
import type { WeightRate } from './weightRate';

const MAX_FORECAST_DAY_COUNT = 730;

export interface GoalProgress {
  status: 'inProgress' | 'reached' | 'maintaining';
  changeSinceStartKg: number;
  /** Never negative. */
  distanceKg: number;
  /** The completed part of the distance from the start to the goal, in [0, 1]. */
  fraction: number;
}

export type GoalForecast =
  | { kind: 'date'; date: LocalDate }
  | { kind: 'noRate' | 'stale' | 'notApproaching' | 'tooDistant' };

function getGoalStatus(state: GoalState): GoalProgress['status'] {
  if (isGoalReached(state)) return 'reached';
  return resolveGoalDirection(state) === 'maintain' ? 'maintaining' : 'inProgress';
}

export function calculateGoalProgress(state: GoalState, startKg: number): GoalProgress {
  const { currentWeightKg, goalWeightKg } = state;
  const unit = DISPLAY_UNITS[state.unit].weight;
  const status = getGoalStatus(state);
  const totalKg = Math.abs(goalWeightKg - startKg);
  const completedKg = totalKg - Math.abs(goalWeightKg - currentWeightKg);
  return {
    status,
    changeSinceStartKg: calculateDisplayedChangeKg(startKg, currentWeightKg, unit),
    distanceKg: Math.abs(calculateRemainingKg(state)),
    fraction: status === 'inProgress' ? calculateFraction(completedKg, totalKg) : 1,
  };
}

/** Returns the direction in which a change is progress. A reached goal keeps its own. */
export function getProgressDirection(state: GoalState): GoalDirection {
  const direction = resolveGoalDirection(state);
  return direction === 'maintain' ? state.goalDirection : direction;
}

/** Extends the regression line, so that one unusual reading barely moves the date. */
export function forecastGoalDate(
  state: GoalState,
  rate: WeightRate | null,
  latestReadingDate: LocalDate,
  today: LocalDate,
): GoalForecast {
  if (rate === null) return { kind: 'noRate' };
  // The line would assume progress during a week that has no reading.
  if (latestReadingDate < getWindowStartDate(today)) return { kind: 'stale' };
  if (classifyChange(rate.kgPerWeek, resolveGoalDirection(state)) !== 'towardsGoal') {
    return { kind: 'notApproaching' };
  }
  const weekCount = (state.goalWeightKg - rate.fittedKg) / rate.kgPerWeek;
  const dayCount = Math.max(1, Math.round(weekCount * DAYS_PER_WEEK));
  if (dayCount > MAX_FORECAST_DAY_COUNT) return { kind: 'tooDistant' };
  return { kind: 'date', date: addDays(today, dayCount) };
}
