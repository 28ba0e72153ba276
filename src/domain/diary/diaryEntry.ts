import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../dates/localDate';
import { foodSnapshotSchema } from './foodSnapshot';
import { mealSchema, type Meal } from './meal';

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

/** The entries that one action applies to. `name` identifies them to the user: `Breakfast`. */
export interface EntryGroup {
  name: string;
  entries: readonly DiaryEntry[];
}

export function getDefaultStatus(date: LocalDate, today: LocalDate): EntryStatus {
  return date > today ? 'planned' : 'eaten';
}

export function filterByStatus<Entry extends Pick<DiaryEntry, 'status'>>(
  entries: readonly Entry[],
  status: EntryStatus,
): Entry[] {
  return entries.filter((entry) => entry.status === status);
}

export function filterByMeal(entries: readonly DiaryEntry[], meal: Meal): DiaryEntry[] {
  return entries.filter((entry) => entry.meal === meal);
}

export function listEntryIds(entries: readonly DiaryEntry[]): string[] {
  return entries.map((entry) => entry.id);
}
