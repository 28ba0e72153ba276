import { clampToRange, roundToDecimals } from '../numbers/arithmetic';

/** `y` increases downwards, as in SVG. */
export interface PlanePoint {
  x: number;
  y: number;
}

export type Polyline = readonly PlanePoint[];

export interface Bounds {
  min: PlanePoint;
  max: PlanePoint;
}

export function extendBounds({ min, max }: Bounds, { x, y }: PlanePoint): Bounds {
  return {
    min: { x: Math.min(min.x, x), y: Math.min(min.y, y) },
    max: { x: Math.max(max.x, x), y: Math.max(max.y, y) },
  };
}

export function interpolatePoint(start: PlanePoint, end: PlanePoint, fraction: number): PlanePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function calculatePlaneDistance(start: PlanePoint, end: PlanePoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function calculateDistanceToEdge(point: PlanePoint, start: PlanePoint, end: PlanePoint): number {
  const squaredLength = calculatePlaneDistance(start, end) ** 2;
  if (squaredLength === 0) return calculatePlaneDistance(point, start);
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clampToRange(dotProduct / squaredLength, { min: 0, max: 1 });
  return calculatePlaneDistance(point, interpolatePoint(start, end, fraction));
}

/** Removes the vertices that are within `tolerance` of the result (Douglas–Peucker). */
export function simplifyPolyline(line: Polyline, tolerance: number): Polyline {
  const start = line[0];
  const end = line.at(-1);
  if (start === undefined || end === undefined || line.length <= 2) return line;

  const distances = line.map((point) => calculateDistanceToEdge(point, start, end));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [start, end];

  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyPolyline(line.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyPolyline(line.slice(splitIndex), tolerance),
  ];
}

/** Returns SVG path data with one subpath for each of `lines`. */
export function formatSvgPath(lines: readonly Polyline[], decimalCount: number): string {
  const formatPoint = ({ x, y }: PlanePoint): string =>
    `${roundToDecimals(x, decimalCount)} ${roundToDecimals(y, decimalCount)}`;
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}
