import { z } from 'zod';
import { getYear, localDateSchema, type LocalDate } from '../dates/localDate';
import { resolveGoalDirection, type GoalState } from '../profile/goal';
import type { ActivityLevel, GoalDirection, Profile, Sex } from '../profile/profile';
import { KCAL_PER_GRAM, nutrientsSchema, type Nutrients } from './nutrients';

export const MIN_KCAL_TARGET = 1200;
export const PROTEIN_G_PER_KG = 1.6;
export const FAT_KCAL_SHARE = 0.3;

const SEX_OFFSETS_KCAL: Record<Sex, number> = { female: -161, male: 5 };
const GOAL_ADJUSTMENTS_KCAL: Record<GoalDirection, number> = { lose: -500, maintain: 0, gain: 300 };
const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very: 1.9,
};

/** Targets that apply from `effectiveDate` until the next record. */
export const dailyTargetsSchema = nutrientsSchema.extend({
  effectiveDate: localDateSchema,
  kcal: z.number().min(MIN_KCAL_TARGET),
});
export type DailyTargets = z.infer<typeof dailyTargetsSchema>;

export type TargetInputs = GoalState &
  Pick<Profile, 'sex' | 'birthYear' | 'heightCm' | 'activityLevel'>;

export interface EnergyBreakdown {
  bmrKcal: number;
  tdeeKcal: number;
  goalAdjustmentKcal: number;
  targetKcal: number;
}

/** Calculates BMR with the Mifflin–St Jeor equation, and the calorie target from it. */
export function calculateEnergyBreakdown(inputs: TargetInputs, today: LocalDate): EnergyBreakdown {
  const age = getYear(today) - inputs.birthYear;
  const bmrKcal =
    10 * inputs.currentWeightKg + 6.25 * inputs.heightCm - 5 * age + SEX_OFFSETS_KCAL[inputs.sex];
  const tdeeKcal = bmrKcal * ACTIVITY_FACTORS[inputs.activityLevel];
  const goalAdjustmentKcal = GOAL_ADJUSTMENTS_KCAL[resolveGoalDirection(inputs)];
  const targetKcal = Math.max(MIN_KCAL_TARGET, Math.round(tdeeKcal + goalAdjustmentKcal));
  return { bmrKcal, tdeeKcal, goalAdjustmentKcal, targetKcal };
}

export function calculateTargets(inputs: TargetInputs, today: LocalDate): Nutrients {
  const kcal = calculateEnergyBreakdown(inputs, today).targetKcal;
  const proteinG = PROTEIN_G_PER_KG * inputs.currentWeightKg;
  const fatKcal = kcal * FAT_KCAL_SHARE;
  const carbKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.protein);
  return {
    kcal,
    proteinG: Math.round(proteinG),
    carbG: Math.round(carbKcal / KCAL_PER_GRAM.carb),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
  };
}
