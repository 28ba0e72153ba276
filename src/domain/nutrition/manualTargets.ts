import { z } from 'zod';
import { isInRange, type NumberRange } from '../numbers/arithmetic';
import { createNumberFieldSchema, type NumberFieldSchema } from '../numbers/numberField';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients';
import { MIN_KCAL_TARGET } from './targets';

export const KCAL_TARGET_RANGE = { min: MIN_KCAL_TARGET, max: 10_000 } as const;
const MACRO_TARGET_G_RANGE = { min: 0, max: 1500 } as const;

/** The largest error of rounding each macro to whole grams. */
const ROUNDING_TOLERANCE_KCAL =
  (KCAL_PER_GRAM.protein + KCAL_PER_GRAM.carb + KCAL_PER_GRAM.fat) / 2;

export type MacroValues = Omit<Nutrients, 'kcal'>;

function createTargetFieldSchema(range: NumberRange, unitSymbol: string): NumberFieldSchema {
  const message = `Enter ${range.min} to ${range.max} ${unitSymbol}`;
  return createNumberFieldSchema({ range, isInteger: true, message });
}

const macroFieldSchema = createTargetFieldSchema(MACRO_TARGET_G_RANGE, 'g');

export const macroTargetsFormSchema = z.object({
  proteinG: macroFieldSchema,
  carbG: macroFieldSchema,
  fatG: macroFieldSchema,
});

export const manualTargetsFormSchema = macroTargetsFormSchema.extend({
  kcal: createTargetFieldSchema(KCAL_TARGET_RANGE, 'kcal'),
});
export type ManualTargetsFields = z.input<typeof manualTargetsFormSchema>;

export interface MacroEnergy {
  totalKcal: number;
  kcalByMacro: MacroValues;
}

export function calculateMacroEnergy(grams: MacroValues): MacroEnergy {
  const kcalByMacro = {
    proteinG: grams.proteinG * KCAL_PER_GRAM.protein,
    carbG: grams.carbG * KCAL_PER_GRAM.carb,
    fatG: grams.fatG * KCAL_PER_GRAM.fat,
  };
  return { kcalByMacro, totalKcal: kcalByMacro.proteinG + kcalByMacro.carbG + kcalByMacro.fatG };
}

/** Returns `macroKcal - targetKcal`, or 0 when whole grams explain the difference. */
export function calculateMacroSurplusKcal(macroKcal: number, targetKcal: number): number {
  const surplusKcal = macroKcal - targetKcal;
  return Math.abs(surplusKcal) <= ROUNDING_TOLERANCE_KCAL ? 0 : surplusKcal;
}

/** Returns the carb target that cancels `surplusKcal`, or null when it would be out of range. */
export function calculateBalancingCarbG(carbG: number, surplusKcal: number): number | null {
  const balancingCarbG = Math.round(carbG - surplusKcal / KCAL_PER_GRAM.carb);
  return isInRange(balancingCarbG, MACRO_TARGET_G_RANGE) ? balancingCarbG : null;
}
