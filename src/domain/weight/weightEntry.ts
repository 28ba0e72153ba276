import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import type { NumberFieldSchema } from '../numbers/numberField';
import { createUnitFieldSchema, type DisplayUnit } from '../units/units';

export const WEIGHT_KG_RANGE = { min: 20, max: 350 } as const;

export const weightKgSchema = z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max);

export const weightEntrySchema = z.object({
  id: z.string().min(1),
  date: localDateSchema,
  weightKg: weightKgSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** A dated weight, whether or not it is stored. */
export type WeightReading = Pick<WeightEntry, 'date' | 'weightKg'>;

/** Creates the schema of a weight field that is typed in `unit` and yields kilograms. */
export function createWeightFieldSchema(unit: DisplayUnit, storedKg?: number): NumberFieldSchema {
  return createUnitFieldSchema({
    unit,
    metricRange: WEIGHT_KG_RANGE,
    subject: 'a weight',
    storedValue: storedKg,
  });
}
