import { area, curveMonotoneX, line } from 'd3-shape';
import { calculateExtent } from '../../numbers/statistics';

/** The fill of a narrower segment would look like a stray vertical line. */
const MIN_AREA_WIDTH = 5;
const COORDINATE_DECIMAL_COUNT = 1;

export type Point = [x: number, y: number];

const lineGenerator = line().curve(curveMonotoneX).digits(COORDINATE_DECIMAL_COUNT);

function measureWidth(points: readonly Point[]): number {
  const { min, max } = calculateExtent(points.map(([x]) => x));
  return max - min;
}

function listLineSegments(segments: readonly Point[][]): Point[][] {
  return segments.filter((segment) => segment.length > 1);
}

/** Returns one subpath for each segment that has at least 2 points. */
export function createLinePath(segments: readonly Point[][]): string {
  return listLineSegments(segments)
    .map((segment) => lineGenerator(segment))
    .join('');
}

export function createAreaPath(segments: readonly Point[][], baselineY: number): string {
  const areaGenerator = area().curve(curveMonotoneX).y0(baselineY).digits(COORDINATE_DECIMAL_COUNT);
  return listLineSegments(segments)
    .filter((segment) => measureWidth(segment) >= MIN_AREA_WIDTH)
    .map((segment) => areaGenerator(segment))
    .join('');
}

/** Returns one very short subpath for each point. A round line cap draws it as a dot. */
export function createDotsPath(points: readonly Point[]): string {
  return points
    .map((point) => `M${point.map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT))}h0.01`)
    .join('');
}
