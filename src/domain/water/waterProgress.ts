import type { Profile } from '../profile/profile';
import { convertFromMetric, convertToMetric, DISPLAY_UNITS } from '../units/units';

export type WaterGoal = Pick<Profile, 'waterGoalMl' | 'unit'>;

/**
 * Returns the difference of the displayed goal and the displayed total, so that 82.8 of 82.8 fl oz
 * leaves 0. Negative over the goal.
 */
export function calculateRemainingWaterMl(totalMl: number, goal: WaterGoal): number {
  const { volume } = DISPLAY_UNITS[goal.unit];
  const difference =
    convertFromMetric(goal.waterGoalMl, volume) - convertFromMetric(totalMl, volume);
  return convertToMetric(difference, volume);
}

export function isWaterGoalReached(totalMl: number, goal: WaterGoal): boolean {
  return calculateRemainingWaterMl(totalMl, goal) <= 0;
}
