import {
  formatSvgPath,
  interpolatePoint,
  simplifyPolyline,
  type PlanePoint,
} from './planeGeometry';
import { extendRoute, listRouteLines } from './route';
import type { TrackPoint } from './trackPoint';

export const THUMBNAIL_EXTENT = 100;
const SIMPLIFICATION_TOLERANCE = 1.5;

/** Returns the route as SVG path data, centered in a square of side `THUMBNAIL_EXTENT`. */
export function createThumbnailPath(points: readonly TrackPoint[]): string {
  const route = extendRoute(null, points);
  if (route === null) return '';

  const { min, max } = route.bounds;
  const center = interpolatePoint(min, max, 0.5);
  const scale = THUMBNAIL_EXTENT / Math.max(max.x - min.x, max.y - min.y, 1);
  const scalePoint = ({ x, y }: PlanePoint): PlanePoint => ({
    x: THUMBNAIL_EXTENT / 2 + (x - center.x) * scale,
    y: THUMBNAIL_EXTENT / 2 + (y - center.y) * scale,
  });
  const lines = listRouteLines(route).map((line) =>
    simplifyPolyline(line.map(scalePoint), SIMPLIFICATION_TOLERANCE),
  );
  return formatSvgPath(lines, 0);
}
