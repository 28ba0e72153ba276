import { z } from 'zod';

import { baseUnitSchema } from '../../src/domain/food/food';
import { ndbNumberSchema, readTable } from './readTable';

const listSchema = z
  .string()
  .min(1)
  .transform((text) => text.split('|'));

/** Parses `key:number` pairs joined by `|`. */
const pairListSchema = listSchema
  .transform((pairs): unknown => pairs.map((pair) => pair.split(':')))
  .pipe(z.array(z.tuple([z.string().min(1), z.coerce.number().positive()])));

const curatedFoodSchema = z.object({
  name: z.string().min(1),
  description: z.string().min(1),
  aliases: z.string(),
  emoji: z.emoji(),
  /** 1 for the most everyday foods, 5 for the least. */
  tier: z.coerce.number().int().min(1).max(5),
});

const stapleSchema = curatedFoodSchema.extend({
  ndbNumber: ndbNumberSchema,
  /** Each item is a standard measure id or `label:grams`. */
  portions: listSchema,
  /** The NDB number of a similar food whose measures also apply, or empty. */
  measureSource: ndbNumberSchema.or(z.literal('')),
});
export type Staple = z.infer<typeof stapleSchema>;

const dishSchema = curatedFoodSchema.extend({
  slug: z.string().regex(/^[a-z0-9-]+$/),
  baseUnit: baseUnitSchema,
  /** Pairs of a label and a multiple of the whole recipe. */
  portions: pairListSchema,
  /** Pairs of an NDB number and grams. */
  ingredients: pairListSchema,
  /** The weight after cooking when the recipe loses water, or empty. */
  cookedGrams: z.literal('').or(z.coerce.number().positive()),
});
export type Dish = z.infer<typeof dishSchema>;

export function readStaples(): Staple[] {
  return readTable('staples.csv', stapleSchema);
}

/** Returns the names of foods that the naming rules get wrong, keyed by NDB number. */
export function readNameOverrides(): Map<string, string> {
  const rows = readTable(
    'nameOverrides.csv',
    z.object({ ndbNumber: ndbNumberSchema, name: z.string().min(1) }),
  );
  return new Map(rows.map(({ ndbNumber, name }) => [ndbNumber, name]));
}

export function readDishes(): Dish[] {
  return readTable('dishes.csv', dishSchema);
}
