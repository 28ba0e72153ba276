import { addDays, type LocalDate } from '../dates/localDate';
import type { GoalDirection } from '../profile/profile';
import { convertFromMetric, convertToMetric, type DisplayUnit } from '../units/units';
import { calculateTrendDay, type DateRange } from './movingAverage';
import type { WeightReading } from './weightEntry';

export const MAX_CHANGE_DAY_COUNT = 90;
const CHANGE_DAY_COUNTS = [7, 30, MAX_CHANGE_DAY_COUNT];

const DIRECTION_SIGNS: Record<GoalDirection, number> = { lose: -1, maintain: 0, gain: 1 };

export type ChangeEffect = 'towardsGoal' | 'awayFromGoal' | 'neutral';

export interface AverageChange extends DateRange {
  dayCount: number;
  /** Null when either end of the period has no 7-day average. */
  changeKg: number | null;
  /** When only the start lacks an average: the first date whose period starts with one. */
  availableDate: LocalDate | null;
}

/** Rounds both weights in `unit` first, so that the change agrees with the displayed weights. */
export function calculateDisplayedChangeKg(
  fromKg: number,
  toKg: number,
  unit: DisplayUnit,
): number {
  return convertToMetric(convertFromMetric(toKg, unit) - convertFromMetric(fromKg, unit), unit);
}

export function isSameDisplayedWeight(leftKg: number, rightKg: number, unit: DisplayUnit): boolean {
  return calculateDisplayedChangeKg(leftKg, rightKg, unit) === 0;
}

export function classifyChange(change: number, direction: GoalDirection): ChangeEffect {
  const progress = change * DIRECTION_SIGNS[direction];
  if (progress === 0) return 'neutral';
  return progress > 0 ? 'towardsGoal' : 'awayFromGoal';
}

/** Returns the average's change over the last 7, 30 and 90 days. `readings` is oldest first. */
export function calculateAverageChanges(
  readings: readonly WeightReading[],
  endDate: LocalDate,
): AverageChange[] {
  const endDay = calculateTrendDay(readings, endDate);
  return CHANGE_DAY_COUNTS.map((dayCount) => {
    const startDate = addDays(endDate, -dayCount);
    const startDay = calculateTrendDay(readings, startDate);
    const changeKg = startDay && endDay ? endDay.averageKg - startDay.averageKg : null;
    const nextReading = readings.find(({ date }) => date > startDate);
    const availableDate =
      endDay && !startDay && nextReading ? addDays(nextReading.date, dayCount) : null;
    return { dayCount, startDate, endDate, changeKg, availableDate };
  });
}
