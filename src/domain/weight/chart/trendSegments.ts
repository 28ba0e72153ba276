import { toDayIndex } from '../../dates/localDate';
import { calculateMovingAverage, type DateRange, type TrendDay } from '../movingAverage';
import type { WeightReading } from '../weightEntry';

export function hasReading(day: TrendDay): boolean {
  return day.weightKg !== null;
}

/**
 * Returns the vertices of the average line, split wherever a day has no average. A vertex is a day
 * with a reading or an end of `range`: including every day would draw weekly readings as steps.
 */
export function listTrendSegments(
  readings: readonly WeightReading[],
  range: DateRange,
): TrendDay[][] {
  const segments: TrendDay[][] = [];
  let previousDayIndex = -Infinity;
  for (const day of calculateMovingAverage(readings, range)) {
    if (day.dayIndex > previousDayIndex + 1) segments.push([]);
    segments.at(-1)?.push(day);
    previousDayIndex = day.dayIndex;
  }

  const boundaryDayIndexes = [toDayIndex(range.startDate), toDayIndex(range.endDate)];
  return segments
    .filter((segment) => segment.some(hasReading))
    .map((segment) =>
      segment.filter((day) => hasReading(day) || boundaryDayIndexes.includes(day.dayIndex)),
    );
}
