import type { TrendDay } from '../movingAverage';

function getPlottedKg(day: TrendDay): number {
  return day.weightKg ?? day.averageKg;
}

/** Keeps both ends of `segment`, and the lowest and highest day of every `bucketDayCount` days. */
export function downsampleSegment(
  segment: readonly TrendDay[],
  bucketDayCount: number,
): TrendDay[] {
  const lowestDays = new Map<number, TrendDay>();
  const highestDays = new Map<number, TrendDay>();
  for (const day of segment) {
    const bucketIndex = Math.floor(day.dayIndex / bucketDayCount);
    const plottedKg = getPlottedKg(day);
    const lowestDay = lowestDays.get(bucketIndex);
    const highestDay = highestDays.get(bucketIndex);
    if (!lowestDay || plottedKg < getPlottedKg(lowestDay)) lowestDays.set(bucketIndex, day);
    if (!highestDay || plottedKg >= getPlottedKg(highestDay)) highestDays.set(bucketIndex, day);
  }
  const keptDays = new Set([
    ...segment.slice(0, 1),
    ...lowestDays.values(),
    ...highestDays.values(),
    ...segment.slice(-1),
  ]);
  return [...keptDays].sort((left, right) => left.dayIndex - right.dayIndex);
}
