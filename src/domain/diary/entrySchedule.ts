import type { LocalDate } from '../dates/localDate';
import { getDefaultStatus, type DiaryEntry, type EntryStatus } from './diaryEntry';

/** When an entry is eaten, and whether it already has been. */
export type EntrySchedule = Pick<DiaryEntry, 'date' | 'meal' | 'status'>;

export function isSameSchedule(first: EntrySchedule, second: EntrySchedule): boolean {
  return first.date === second.date && first.meal === second.meal && first.status === second.status;
}

/** A move into the future makes the entry planned. A move back restores `initialStatus`. */
export function changeScheduleDate(
  schedule: EntrySchedule,
  date: LocalDate,
  { today, initialStatus }: { today: LocalDate; initialStatus: EntryStatus },
): EntrySchedule {
  const defaultStatus = getDefaultStatus(date, today);
  if (defaultStatus === getDefaultStatus(schedule.date, today)) return { ...schedule, date };
  return { ...schedule, date, status: defaultStatus === 'planned' ? 'planned' : initialStatus };
}
