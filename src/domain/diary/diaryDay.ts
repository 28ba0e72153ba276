import { addDays, type LocalDate } from '../dates/localDate';
import type { DiaryEntry } from './diaryEntry';

export interface DiaryDay {
  date: LocalDate;
  entries: DiaryEntry[];
  previousDayEntries: DiaryEntry[];
}

export function createDiaryDay(date: LocalDate, entries: readonly DiaryEntry[]): DiaryDay {
  const previousDate = addDays(date, -1);
  return {
    date,
    entries: entries.filter((entry) => entry.date === date),
    previousDayEntries: entries.filter((entry) => entry.date === previousDate),
  };
}

/**
 * Returns the previous day's entries for the meals that are empty on `day`. It excludes a planned
 * entry dated before `today`, because that food was never eaten.
 */
export function listRepeatableEntries(day: DiaryDay, today: LocalDate): DiaryEntry[] {
  const filledMeals = new Set(day.entries.map((entry) => entry.meal));
  return day.previousDayEntries
    .filter((entry) => !filledMeals.has(entry.meal))
    .filter((entry) => entry.status === 'eaten' || entry.date >= today);
}
