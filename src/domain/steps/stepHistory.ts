import type { LocalDate } from '../dates/localDate';
import type { DailySteps } from './dailySteps';

interface StepAverage {
  stepsPerDay: number;
  dayCount: number;
}

/**
 * A new phone reports 0, or part of a day, for the time before it was set up. So a reading never
 * lowers a stored count, and 0 counts as a reading only for `today`.
 */
export function shouldStoreReading(
  reading: DailySteps,
  storedRecord: DailySteps | undefined,
  today: LocalDate,
): boolean {
  if (storedRecord !== undefined) return reading.steps > storedRecord.steps;
  return reading.steps > 0 || reading.date === today;
}

/** Averages the whole days of `records`: not `today`, and not `live` counts. Null without any. */
export function calculateStepAverage(
  records: readonly DailySteps[],
  today: LocalDate,
): StepAverage | null {
  const wholeDays = records.filter(({ date, source }) => date < today && source === 'history');
  if (wholeDays.length === 0) return null;
  const totalSteps = wholeDays.reduce((total, record) => total + record.steps, 0);
  return { stepsPerDay: totalSteps / wholeDays.length, dayCount: wholeDays.length };
}
