import { scaleLinear } from 'd3-scale';
import { toDayIndex, type LocalDate } from '../../dates/localDate';
import { convertToMetric, type DisplayUnit } from '../../units/units';
import type { DateRange, TrendDay } from '../movingAverage';
import { createAreaPath, createDotsPath, createLinePath, type Point } from './chartPaths';
import { createDateAxis, type TickStyle } from './dateAxis';
import { downsampleSegment } from './downsampleSegment';
import { hasReading } from './trendSegments';
import { createWeightAxis } from './weightAxis';

/** Keeps markers at the edges of the plot inside the drawing. */
const PLOT_INSET = 10;
/** Narrower days are downsampled to 2 per `BUCKET_WIDTH`, which bounds the cost of a long range. */
const MIN_DAY_WIDTH = 0.5;
const BUCKET_WIDTH = 4;
export const DATE_LABEL_WIDTH = 66;

export interface ChartOptions {
  range: DateRange;
  goalKg: number;
  unit: DisplayUnit;
  width: number;
  height: number;
}

export interface ChartPoint {
  day: TrendDay;
  x: number;
  averageY: number;
  weightY: number | null;
}

export interface ChartGeometry {
  width: number;
  height: number;
  points: ChartPoint[];
  /** Each layer is one SVG path, so the element count is independent of the history's length. */
  paths: Record<'line' | 'area' | 'averageDots' | 'readings', string>;
  /** The horizontal distance between two consecutive days. */
  dayWidth: number;
  /** Null when the goal is outside the weight axis. */
  goalY: number | null;
  weightTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number }[];
  dateTickStyle: TickStyle;
}

function getAverageCoordinates({ x, averageY }: ChartPoint): Point {
  return [x, averageY];
}

function createPaths(segments: ChartPoint[][], baselineY: number): ChartGeometry['paths'] {
  const lineSegments = segments.map((segment) => segment.map(getAverageCoordinates));
  // A segment of 1 point has no line, and the line hides a reading that is its own average.
  const dottedPoints = segments.flatMap((segment) =>
    segment.filter(
      ({ day }) => segment.length === 1 || (hasReading(day) && day.readingCount === 1),
    ),
  );
  const readingPoints = segments
    .flat()
    .flatMap(({ x, weightY }): Point[] => (weightY === null ? [] : [[x, weightY]]));
  return {
    line: createLinePath(lineSegments),
    area: createAreaPath(lineSegments, baselineY),
    averageDots: createDotsPath(dottedPoints.map(getAverageCoordinates)),
    readings: createDotsPath(readingPoints),
  };
}

/** Lays out the result of `listTrendSegments`, which must not be empty. */
export function createChartGeometry(
  segments: readonly TrendDay[][],
  { range, goalKg, unit, width, height }: ChartOptions,
): ChartGeometry {
  const scaleX = scaleLinear(
    [toDayIndex(range.startDate), toDayIndex(range.endDate)],
    [PLOT_INSET, width - PLOT_INSET],
  );
  const dayWidth = scaleX(1) - scaleX(0);
  const bucketDayCount = dayWidth < MIN_DAY_WIDTH ? Math.ceil(BUCKET_WIDTH / dayWidth) : 1;
  const drawnSegments = segments.map((segment) => downsampleSegment(segment, bucketDayCount));

  const valuesKg = drawnSegments
    .flat()
    .flatMap((day) => [day.averageKg, day.weightKg ?? day.averageKg]);
  const { rangeKg, tickValues, isGoalInRange } = createWeightAxis(valuesKg, goalKg, unit);
  const { tickDates, tickStyle } = createDateAxis(range, Math.floor(width / DATE_LABEL_WIDTH));
  const baselineY = height - PLOT_INSET;
  const scaleY = scaleLinear([rangeKg.min, rangeKg.max], [baselineY, PLOT_INSET]);

  const pointSegments = drawnSegments.map((segment) =>
    segment.map((day) => ({
      day,
      x: scaleX(day.dayIndex),
      averageY: scaleY(day.averageKg),
      weightY: day.weightKg === null ? null : scaleY(day.weightKg),
    })),
  );
  return {
    width,
    height,
    points: pointSegments.flat(),
    paths: createPaths(pointSegments, baselineY),
    dayWidth,
    goalY: isGoalInRange ? scaleY(goalKg) : null,
    weightTicks: tickValues.map((value) => ({ value, y: scaleY(convertToMetric(value, unit)) })),
    dateTicks: tickDates.map((date) => ({ date, x: scaleX(toDayIndex(date)) })),
    dateTickStyle: tickStyle,
  };
}

/** `points` must not be empty. */
export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearestPoint, point) =>
    Math.abs(point.x - x) < Math.abs(nearestPoint.x - x) ? point : nearestPoint,
  );
}
