import { calculateFraction, roundToDecimals, type NumberRange } from '../numbers/arithmetic';

export const BMI_CATEGORIES = ['underweight', 'normal', 'overweight', 'obese'] as const;
export type BmiCategory = (typeof BMI_CATEGORIES)[number];

const BMI_LOWER_BOUNDS = { normal: 18.5, overweight: 25, obese: 30 } as const;

/** The part of each category that the band bar shows. The outer two are open-ended. */
export const BMI_BANDS: Record<BmiCategory, NumberRange> = {
  underweight: { min: 15, max: BMI_LOWER_BOUNDS.normal },
  normal: { min: BMI_LOWER_BOUNDS.normal, max: BMI_LOWER_BOUNDS.overweight },
  overweight: { min: BMI_LOWER_BOUNDS.overweight, max: BMI_LOWER_BOUNDS.obese },
  obese: { min: BMI_LOWER_BOUNDS.obese, max: 40 },
};

/** A BMI this far below a bound rounds up to it. */
const ROUNDING_MARGIN = 0.05;
/** Excludes a weight exactly on a rounding boundary, which can round either way. */
const BOUND_EPSILON_KG = 1e-6;

function calculateSquaredHeight(heightCm: number): number {
  return (heightCm / 100) ** 2;
}

/** Rounds to one decimal, so that the category always agrees with the displayed value. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundToDecimals(weightKg / calculateSquaredHeight(heightCm), 1);
}

export function classifyBmi(bmi: number): BmiCategory {
  if (bmi >= BMI_LOWER_BOUNDS.obese) return 'obese';
  if (bmi >= BMI_LOWER_BOUNDS.overweight) return 'overweight';
  return bmi >= BMI_LOWER_BOUNDS.normal ? 'normal' : 'underweight';
}

/** Returns the position of `bmi` within the band of its category, in [0, 1]. */
export function calculateBandFraction(bmi: number): number {
  const band = BMI_BANDS[classifyBmi(bmi)];
  return calculateFraction(bmi - band.min, band.max - band.min);
}

/** Returns the weights whose rounded BMI is normal at `heightCm`. */
export function calculateNormalRangeKg(heightCm: number): NumberRange {
  const squaredHeight = calculateSquaredHeight(heightCm);
  return {
    min: (BMI_BANDS.normal.min - ROUNDING_MARGIN) * squaredHeight + BOUND_EPSILON_KG,
    max: (BMI_BANDS.normal.max - ROUNDING_MARGIN) * squaredHeight - BOUND_EPSILON_KG,
  };
}
