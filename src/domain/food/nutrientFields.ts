import { z } from 'zod';
import type { NumberFormatter } from '../locale/numberFormatter';
import { parseDecimal, type NumberFieldSchema } from '../numbers/numberField';
import { KCAL_PER_GRAM, type Nutrients } from '../nutrition/nutrients';
import { FIELD_DECIMAL_COUNT, restoreStoredPrecision } from './fieldPrecision';

/** Label rounding and fibre explain differences within either tolerance. */
const MISMATCH_TOLERANCE_KCAL = 20;
const MISMATCH_TOLERANCE_RATIO = 0.2;

export type NutrientFieldValues = Record<keyof Nutrients, string>;

/** Returns the initial text of the four nutrient fields. A macro of 0 is an empty field. */
export function formatNutrientFields(
  { kcal, proteinG, carbG, fatG }: Partial<Nutrients>,
  { formatFieldNumber }: NumberFormatter,
): NutrientFieldValues {
  const formatMacro = (grams = 0): string =>
    grams === 0 ? '' : formatFieldNumber(grams, FIELD_DECIMAL_COUNT);
  return {
    kcal: kcal === undefined ? '' : formatFieldNumber(kcal, FIELD_DECIMAL_COUNT),
    proteinG: formatMacro(proteinG),
    carbG: formatMacro(carbG),
    fatG: formatMacro(fatG),
  };
}

export function createNutrientFieldsSchema(
  kcalSchema: NumberFieldSchema,
  macroSchema: NumberFieldSchema,
  storedNutrients?: Nutrients,
): z.ZodType<Nutrients, NutrientFieldValues> {
  const createField = (schema: NumberFieldSchema, key: keyof Nutrients): NumberFieldSchema =>
    schema.transform((value) => restoreStoredPrecision(value, storedNutrients?.[key]));
  return z.object({
    kcal: createField(kcalSchema, 'kcal'),
    proteinG: createField(macroSchema, 'proteinG'),
    carbG: createField(macroSchema, 'carbG'),
    fatG: createField(macroSchema, 'fatG'),
  });
}

/**
 * Returns the energy of the macros when it disagrees with `kcal`, otherwise null. An empty macro
 * is unknown, so it can explain a shortfall but not an excess.
 */
export function findMismatchedMacroKcal(fields: NutrientFieldValues): number | null {
  const kcal = parseDecimal(fields.kcal);
  if (kcal === null) return null;
  const [proteinG, carbG, fatG] = [fields.proteinG, fields.carbG, fields.fatG].map(parseDecimal);
  const macroKcal =
    (proteinG ?? 0) * KCAL_PER_GRAM.protein +
    (carbG ?? 0) * KCAL_PER_GRAM.carb +
    (fatG ?? 0) * KCAL_PER_GRAM.fat;
  const hasUnknownMacro = [proteinG, carbG, fatG].includes(null);
  if (hasUnknownMacro && macroKcal < kcal) return null;
  const toleranceKcal = Math.max(MISMATCH_TOLERANCE_KCAL, kcal * MISMATCH_TOLERANCE_RATIO);
  return Math.abs(macroKcal - kcal) > toleranceKcal ? macroKcal : null;
}
