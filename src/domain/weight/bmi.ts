import { roundToDecimals } from '../numbers/arithmetic';

export type BmiCategory = 'underweight' | 'normal' | 'overweight' | 'obese';

export const BMI_LOWER_BOUNDS = { normal: 18.5, overweight: 25, obese: 30 } as const;

/** Rounds to one decimal, so that the category always agrees with the displayed value. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundToDecimals(weightKg / (heightCm / 100) ** 2, 1);
}

export function classifyBmi(bmi: number): BmiCategory {
  if (bmi >= BMI_LOWER_BOUNDS.obese) return 'obese';
  if (bmi >= BMI_LOWER_BOUNDS.overweight) return 'overweight';
  return bmi >= BMI_LOWER_BOUNDS.normal ? 'normal' : 'underweight';
}
