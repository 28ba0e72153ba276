import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates/localDate';
import { calculateMean } from '../numbers/statistics';
import type { WeightReading } from './weightEntry';

const PERIOD_DAY_COUNT = 28;
const MIN_READING_COUNT = 3;
const MIN_SPAN_DAY_COUNT = 14;

export interface WeightRate {
  kgPerWeek: number;
  /** The value of the regression line on the last day of the period. */
  fittedKg: number;
}

/**
 * Fits a least-squares line to the readings of the 28 days that end on `endDate`. Returns null
 * unless there are at least 3 and they span at least 14 days.
 */
export function calculateWeightRate(
  readings: readonly WeightReading[],
  endDate: LocalDate,
): WeightRate | null {
  const points = readings
    .map(({ date, weightKg }) => ({ dayOffset: countDaysBetween(endDate, date), weightKg }))
    .filter(({ dayOffset }) => dayOffset > -PERIOD_DAY_COUNT && dayOffset <= 0);
  const dayOffsets = points.map((point) => point.dayOffset);
  const spanDayCount = Math.max(...dayOffsets) - Math.min(...dayOffsets);
  if (points.length < MIN_READING_COUNT || spanDayCount < MIN_SPAN_DAY_COUNT) return null;

  const meanOffset = calculateMean(dayOffsets);
  const meanKg = calculateMean(points.map((point) => point.weightKg));
  const covariance = calculateMean(
    points.map(({ dayOffset, weightKg }) => (dayOffset - meanOffset) * (weightKg - meanKg)),
  );
  const variance = calculateMean(dayOffsets.map((dayOffset) => (dayOffset - meanOffset) ** 2));
  const kgPerDay = covariance / variance;
  return { kgPerWeek: kgPerDay * DAYS_PER_WEEK, fittedKg: meanKg - kgPerDay * meanOffset };
}
