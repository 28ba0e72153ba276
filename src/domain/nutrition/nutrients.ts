import { z } from 'zod';

export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 } as const;

export const nutrientsSchema = z.object({
  kcal: z.number().min(0),
  proteinG: z.number().min(0),
  carbG: z.number().min(0),
  fatG: z.number().min(0),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

/** Rounds each item's kcal before adding, so that a total equals the sum of its displayed rows. */
export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const total: Nutrients = { kcal: 0, proteinG: 0, carbG: 0, fatG: 0 };
  for (const item of items) {
    total.kcal += Math.round(item.kcal);
    total.proteinG += item.proteinG;
    total.carbG += item.carbG;
    total.fatG += item.fatG;
  }
  return total;
}
