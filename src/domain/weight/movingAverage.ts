import { addDays, toDayIndex, type LocalDate } from '../dates/localDate';
import type { WeightReading } from './weightEntry';

const WINDOW_DAY_COUNT = 7;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface TrendDay {
  dayIndex: number;
  /** Null on a day without a reading. */
  weightKg: number | null;
  /** The mean of the readings of this day and the 6 calendar days before it. */
  averageKg: number;
  /** The number of readings in `averageKg`. */
  readingCount: number;
}

/** Returns the earliest date whose reading counts towards the average of `date`. */
export function getWindowStartDate(date: LocalDate): LocalDate {
  return addDays(date, 1 - WINDOW_DAY_COUNT);
}

/**
 * Returns the 7-day average of each day of `range`, omitting days whose window is empty.
 * `readings` must reach back to `getWindowStartDate(range.startDate)`.
 */
export function calculateMovingAverage(
  readings: readonly WeightReading[],
  range: DateRange,
): TrendDay[] {
  const weightsByDay = new Map(readings.map(({ date, weightKg }) => [toDayIndex(date), weightKg]));
  const endDayIndex = toDayIndex(range.endDate);
  const trendDays: TrendDay[] = [];

  for (let dayIndex = toDayIndex(range.startDate); dayIndex <= endDayIndex; dayIndex++) {
    let totalKg = 0;
    let readingCount = 0;
    for (let dayOffset = 0; dayOffset < WINDOW_DAY_COUNT; dayOffset++) {
      const weightKg = weightsByDay.get(dayIndex - dayOffset);
      if (weightKg === undefined) continue;
      totalKg += weightKg;
      readingCount++;
    }
    if (readingCount === 0) continue;
    const weightKg = weightsByDay.get(dayIndex) ?? null;
    trendDays.push({ dayIndex, weightKg, averageKg: totalKg / readingCount, readingCount });
  }
  return trendDays;
}

/** Returns null when the 7 days that end on `date` have no reading. */
export function calculateTrendDay(
  readings: readonly WeightReading[],
  date: LocalDate,
): TrendDay | null {
  return calculateMovingAverage(readings, { startDate: date, endDate: date })[0] ?? null;
}
