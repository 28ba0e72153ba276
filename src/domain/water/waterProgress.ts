import { calculateFraction } from '../numbers/arithmetic';
import type { Profile } from '../profile/profile';
import {
  convertFromMetric,
  convertToMetric,
  DISPLAY_UNITS,
  ML_PER_FLUID_OUNCE,
  type UnitSystem,
} from '../units/units';

export const GLASS_ML: Record<UnitSystem, number> = {
  metric: 250,
  imperial: 8 * ML_PER_FLUID_OUNCE,
};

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

/** Returns the fill, in [0, 1], of each glass of the goal. The last glass holds the remainder. */
export function calculateGlassFractions(totalMl: number, goal: WaterGoal): number[] {
  const { volume } = DISPLAY_UNITS[goal.unit];
  const totalAmount = convertFromMetric(totalMl, volume);
  const goalAmount = convertFromMetric(goal.waterGoalMl, volume);
  const glassAmount = convertFromMetric(GLASS_ML[goal.unit], volume);
  return Array.from({ length: Math.ceil(goalAmount / glassAmount) }, (_, index) => {
    const precedingAmount = index * glassAmount;
    const capacity = Math.min(glassAmount, goalAmount - precedingAmount);
    return calculateFraction(totalAmount - precedingAmount, capacity);
  });
}
