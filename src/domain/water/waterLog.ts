import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';

export const WATER_ML_RANGE = { min: 10, max: 2000 } as const;

export const waterLogSchema = z.object({
  id: z.string().min(1),
  /** The day that the water counts towards. A later change of time zone does not move it. */
  date: localDateSchema,
  /** Epoch milliseconds. */
  timestamp: z.int(),
  /** Unrounded, so that amounts entered in fl oz add up exactly. */
  ml: z.number().min(WATER_ML_RANGE.min).max(WATER_ML_RANGE.max),
});
export type WaterLog = z.infer<typeof waterLogSchema>;

export function sumWaterMl(logs: readonly WaterLog[]): number {
  return logs.reduce((totalMl, log) => totalMl + log.ml, 0);
}
