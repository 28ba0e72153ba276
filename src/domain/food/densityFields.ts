import type { z } from 'zod';
import { roundToDecimals } from '../numbers/arithmetic';
import { createNumberFieldSchema } from '../numbers/numberField';
import type { Nutrients } from '../nutrition/nutrients';
import { hasValidMacroSum, KCAL_PER_100_RANGE, type BaseUnit, type NutrientDensity } from './food';
import { createNutrientFieldsSchema, type NutrientFieldValues } from './nutrientFields';

/** Removes floating-point error, which would put a value at its limit just above that limit. */
const SCALING_DECIMAL_COUNT = 10;

export function getNutrientsPer100(density: NutrientDensity): Nutrients {
  return {
    kcal: density.kcalPer100,
    proteinG: density.proteinPer100,
    carbG: density.carbPer100,
    fatG: density.fatPer100,
  };
}

/** Converts a nutrient `value` per `fromAmount` to the value per `toAmount`. */
export function scaleNutrient(value: number, fromAmount: number, toAmount: number): number {
  return roundToDecimals((value * toAmount) / fromAmount, SCALING_DECIMAL_COUNT);
}

/** Creates the schema of nutrient fields that are typed per `referenceAmount` of `baseUnit`. */
export function createDensityFieldsSchema(
  referenceAmount: number,
  baseUnit: BaseUnit,
  storedDensity?: NutrientDensity,
): z.ZodType<NutrientDensity, NutrientFieldValues> {
  const maxKcal = scaleNutrient(KCAL_PER_100_RANGE.max, 100, referenceAmount);
  const kcalSchema = createNumberFieldSchema({
    range: { min: 0, max: maxKcal },
    message: `Enter between 0 and ${maxKcal} kcal`,
  });
  const macroSchema = createNumberFieldSchema({
    range: { min: 0, max: referenceAmount },
    message: `Enter 0 to ${referenceAmount} g`,
    emptyValue: 0,
  });
  const storedNutrients = storedDensity && getNutrientsPer100(storedDensity);
  return createNutrientFieldsSchema(kcalSchema, macroSchema, storedNutrients)
    .transform(({ kcal, proteinG, carbG, fatG }) => ({
      baseUnit,
      kcalPer100: scaleNutrient(kcal, referenceAmount, 100),
      proteinPer100: scaleNutrient(proteinG, referenceAmount, 100),
      carbPer100: scaleNutrient(carbG, referenceAmount, 100),
      fatPer100: scaleNutrient(fatG, referenceAmount, 100),
    }))
    .refine(
      hasValidMacroSum,
      `Protein, carbs and fat can’t add up to more than ${referenceAmount} g`,
    );
}
