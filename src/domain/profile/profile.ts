import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { clampToRange } from '../numbers/arithmetic';
import { ML_PER_FLUID_OUNCE, unitSystemSchema, type UnitSystem } from '../units/units';
import { weightKgSchema } from '../weight/weightEntry';

export const HEIGHT_CM_RANGE = { min: 100, max: 250 } as const;
/** The Mifflin–St Jeor equation is for adults. */
export const AGE_RANGE = { min: 18, max: 110 } as const;
export const WATER_GOAL_ML_RANGE = { min: 500, max: 6000 } as const;

const WATER_ML_PER_KG = 35;
const WATER_GOAL_STEPS_ML: Record<UnitSystem, number> = {
  metric: 50,
  imperial: 2 * ML_PER_FLUID_OUNCE,
};

export const profileSchema = z.object({
  id: z.string().min(1),
  sex: z.enum(['female', 'male']),
  birthYear: z.int().min(1900).max(9999),
  heightCm: z.number().min(HEIGHT_CM_RANGE.min).max(HEIGHT_CM_RANGE.max),
  /** The weight of the latest `WeightEntry`; kept when every entry is deleted. */
  currentWeightKg: weightKgSchema,
  goalWeightKg: weightKgSchema,
  /** The direction on `goalSetDate`. `resolveGoalDirection` gives the one in effect. */
  goalDirection: z.enum(['lose', 'maintain', 'gain']),
  goalSetDate: localDateSchema,
  activityLevel: z.enum(['sedentary', 'light', 'moderate', 'active', 'very']),
  unit: unitSystemSchema,
  targetsManual: z.boolean(),
  waterGoalMl: z.int().min(WATER_GOAL_ML_RANGE.min).max(WATER_GOAL_ML_RANGE.max),
  /** Epoch milliseconds. */
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type ActivityLevel = Profile['activityLevel'];
export type GoalDirection = Profile['goalDirection'];

export function calculateDefaultWaterGoalMl(weightKg: number, unit: UnitSystem): number {
  const stepMl = WATER_GOAL_STEPS_ML[unit];
  const stepCount = Math.round((weightKg * WATER_ML_PER_KG) / stepMl);
  return clampToRange(Math.round(stepCount * stepMl), WATER_GOAL_ML_RANGE);
}
