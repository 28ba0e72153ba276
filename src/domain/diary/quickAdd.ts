import { z } from 'zod';
import { foodNameFieldSchema } from '../food/foodForm';
import {
  createNutrientFieldsSchema,
  formatNutrientFields,
  type NutrientFieldValues,
} from '../food/nutrientFields';
import type { NumberFormatter } from '../locale/numberFormatter';
import { createNumberFieldSchema } from '../numbers/numberField';
import type { Nutrients } from '../nutrition/nutrients';
import type { FoodSnapshot } from './foodSnapshot';

export const QUICK_ADD_KCAL_RANGE = { min: 1, max: 10_000 } as const;

const MACRO_RANGE = { min: 0, max: 1000 } as const;
const DEFAULT_NAME = 'Quick add';

const kcalFieldSchema = createNumberFieldSchema({
  range: QUICK_ADD_KCAL_RANGE,
  message: `Enter between ${QUICK_ADD_KCAL_RANGE.min} and ${QUICK_ADD_KCAL_RANGE.max} kcal`,
});
const macroFieldSchema = createNumberFieldSchema({
  range: MACRO_RANGE,
  message: `Enter ${MACRO_RANGE.min} to ${MACRO_RANGE.max} g`,
  emptyValue: 0,
});

export interface QuickAddFormValues {
  name: string;
  nutrients: NutrientFieldValues;
}

export function createQuickAddSnapshot(nutrients: Nutrients, name = ''): FoodSnapshot {
  return { ...nutrients, foodName: name || DEFAULT_NAME, emoji: '⚡', serving: null };
}

export function createQuickAddFormValues(
  { foodName = DEFAULT_NAME, ...nutrients }: Partial<FoodSnapshot>,
  formatter: NumberFormatter,
): QuickAddFormValues {
  return {
    name: foodName === DEFAULT_NAME ? '' : foodName,
    nutrients: formatNutrientFields(nutrients, formatter),
  };
}

export function createQuickAddFormSchema(
  storedNutrients?: Nutrients,
): z.ZodType<FoodSnapshot, QuickAddFormValues> {
  return z
    .object({
      name: foodNameFieldSchema,
      nutrients: createNutrientFieldsSchema(kcalFieldSchema, macroFieldSchema, storedNutrients),
    })
    .transform(({ name, nutrients }) => createQuickAddSnapshot(nutrients, name));
}

/** Reads the fields for the live preview, in which an empty or invalid field counts as 0. */
export function parsePreviewNutrients(fields: NutrientFieldValues): Nutrients {
  const parseMacro = (text: string): number => macroFieldSchema.safeParse(text).data ?? 0;
  return {
    kcal: kcalFieldSchema.safeParse(fields.kcal).data ?? 0,
    proteinG: parseMacro(fields.proteinG),
    carbG: parseMacro(fields.carbG),
    fatG: parseMacro(fields.fatG),
  };
}
