import { z } from 'zod';

export const FOOD_NAME_MAX_LENGTH = 60;
export const PORTION_LABEL_MAX_LENGTH = 40;
export const KCAL_PER_100_RANGE = { min: 0, max: 900 } as const;
export const MACRO_PER_100_RANGE = { min: 0, max: 100 } as const;
export const PORTION_AMOUNT_RANGE = { min: 1, max: 2000 } as const;

/** Absorbs the floating-point error of a sum such as 33.3 + 33.3 + 33.4. */
const MACRO_SUM_TOLERANCE = 1e-9;

export const baseUnitSchema = z.enum(['g', 'ml']);
export type BaseUnit = z.infer<typeof baseUnitSchema>;

export const portionSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1).max(PORTION_LABEL_MAX_LENGTH),
  /** In the food's `baseUnit`. */
  amount: z.number().min(PORTION_AMOUNT_RANGE.min).max(PORTION_AMOUNT_RANGE.max),
});
export type Portion = z.infer<typeof portionSchema>;

const macroPer100Schema = z.number().min(MACRO_PER_100_RANGE.min).max(MACRO_PER_100_RANGE.max);

/** Nutrient values per 100 of `baseUnit`. */
export const nutrientDensitySchema = z.object({
  baseUnit: baseUnitSchema,
  kcalPer100: z.number().min(KCAL_PER_100_RANGE.min).max(KCAL_PER_100_RANGE.max),
  proteinPer100: macroPer100Schema,
  carbPer100: macroPer100Schema,
  fatPer100: macroPer100Schema,
});
export type NutrientDensity = z.infer<typeof nutrientDensitySchema>;

export function hasValidMacroSum(density: NutrientDensity): boolean {
  const macroSum = density.proteinPer100 + density.carbPer100 + density.fatPer100;
  return macroSum <= MACRO_PER_100_RANGE.max + MACRO_SUM_TOLERANCE;
}

const foodPortionSchema = portionSchema.extend({
  /** True for a portion that the user defined. Catalog updates replace only the others. */
  isCustom: z.boolean(),
});
export type FoodPortion = z.infer<typeof foodPortionSchema>;

export const foodSchema = nutrientDensitySchema
  .extend({
    id: z.string().min(1),
    name: z.string().min(1).max(FOOD_NAME_MAX_LENGTH),
    description: z.string(),
    emoji: z.string().min(1),
    /** `online` marks a food of the bundled catalog; `remoteId` is then its catalog id. */
    source: z.enum(['user', 'online']),
    remoteId: z.string().nullable(),
    /** Epoch milliseconds. */
    lastUsedAt: z.number().nullable(),
    /** The default portion is first. */
    portions: z.array(foodPortionSchema),
  })
  .refine(hasValidMacroSum, 'proteinPer100 + carbPer100 + fatPer100 must be at most 100');
export type Food = z.infer<typeof foodSchema>;
