import { scaleLinear } from 'd3-scale';
import { toDayIndex } from '../../dates/localDate';
import { calculateExtent } from '../../numbers/statistics';
import type { DateRange } from '../movingAverage';
import type { WeightReading } from '../weightEntry';
import { createLinePath, type Point } from './chartPaths';
import { listTrendSegments } from './trendSegments';
import { expandToMinSpan } from './weightAxis';

export const SPARKLINE_SIZE = { width: 64, height: 28 } as const;
const STROKE_INSET = 2;

/** Returns the SVG path of the 7-day average over `range`, which must contain a reading. */
export function createSparklinePath(readings: readonly WeightReading[], range: DateRange): string {
  const segments = listTrendSegments(readings, range);
  const rangeKg = expandToMinSpan(calculateExtent(segments.flat().map((day) => day.averageKg)));
  const scaleX = scaleLinear(
    [toDayIndex(range.startDate), toDayIndex(range.endDate)],
    [STROKE_INSET, SPARKLINE_SIZE.width - STROKE_INSET],
  );
  const scaleY = scaleLinear(
    [rangeKg.min, rangeKg.max],
    [SPARKLINE_SIZE.height - STROKE_INSET, STROKE_INSET],
  );
  return createLinePath(
    segments.map((days) => days.map((day): Point => [scaleX(day.dayIndex), scaleY(day.averageKg)])),
  );
}
