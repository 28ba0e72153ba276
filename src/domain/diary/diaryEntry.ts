import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../dates/localDate';
import { foodSnapshotSchema } from './foodSnapshot';
import { mealSchema } from './meal';

export const diaryEntrySchema = foodSnapshotSchema.extend({
  id: z.string().min(1),
  date: localDateSchema,
  meal: mealSchema,
  status: z.enum(['planned', 'eaten']),
  /** Epoch milliseconds. It is the sort key within a meal. */
  createdAt: z.number(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type EntryStatus = DiaryEntry['status'];

/** One meal of one day. */
export type MealSlot = Pick<DiaryEntry, 'date' | 'meal'>;

export function getDefaultStatus(date: LocalDate, today: LocalDate): EntryStatus {
  return date > today ? 'planned' : 'eaten';
}
