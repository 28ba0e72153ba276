import { interpolatePoint, type Bounds } from './planeGeometry';

/** Keeps a very short route from being magnified until its position error shows. */
const MIN_METERS_PER_POINT = 0.8;

export interface ViewSize {
  width: number;
  height: number;
}

/** The part of the route's plane that a view shows, in meters. */
export interface Viewport extends ViewSize {
  x: number;
  y: number;
  metersPerPoint: number;
}

/** Centers `bounds` in the part of a view that is inside `padding`. */
export function fitViewport(
  { min, max }: Bounds,
  { width, height }: ViewSize,
  padding: { top: number; bottom: number; horizontal: number },
): Viewport {
  const innerWidth = Math.max(1, width - 2 * padding.horizontal);
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  const metersPerPoint = Math.max(
    (max.x - min.x) / innerWidth,
    (max.y - min.y) / innerHeight,
    MIN_METERS_PER_POINT,
  );
  const center = interpolatePoint(min, max, 0.5);
  return {
    x: center.x - (width / 2) * metersPerPoint,
    y: center.y - (padding.top + innerHeight / 2) * metersPerPoint,
    width: width * metersPerPoint,
    height: height * metersPerPoint,
    metersPerPoint,
  };
}
