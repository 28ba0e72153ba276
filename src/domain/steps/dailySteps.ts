import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';

export const dailyStepsSchema = z.object({
  date: localDateSchema,
  steps: z.int().nonnegative(),
  /** `history` is the system's total for the day; `live` covers only the time the app was open. */
  source: z.enum(['history', 'live']),
});
export type DailySteps = z.infer<typeof dailyStepsSchema>;
export type StepSource = DailySteps['source'];
