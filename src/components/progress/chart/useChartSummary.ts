import type { DateRange, TrendDay } from '../../../domain/weight/movingAverage';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';

/** Returns the text that a screen reader speaks for the weight chart. */
export function useChartSummary(
  segments: readonly TrendDay[][],
  range: DateRange,
  readingCount: number,
): string {
  const { formatWeight, formatShortDate, formatReadingCount } = useWeightFormatter();
  const days = segments.flat();
  const countText = formatReadingCount(readingCount);
  const rangeText = `${formatShortDate(range.startDate)} to ${formatShortDate(range.endDate)}`;
  const [firstText, lastText] = [...days.slice(0, 1), ...days.slice(-1)].map((day) =>
    formatWeight(day.averageKg),
  );
  const trendText =
    firstText === lastText ? `is ${lastText}` : `went from ${firstText} to ${lastText}`;
  return `Weight chart, ${rangeText}: ${countText}. The 7-day average ${trendText}.`;
}
