import { projectCoordinate, type Coordinate } from './coordinate';
import {
  extendBounds,
  simplifyPolyline,
  type Bounds,
  type PlanePoint,
  type Polyline,
} from './planeGeometry';
import type { TrackPoint } from './trackPoint';

export const ROUTE_START: PlanePoint = { x: 0, y: 0 };

const MAX_CURRENT_LINE_LENGTH = 40;
const SIMPLIFICATION_TOLERANCE_M = 2;

/**
 * The drawable form of a track, in meters from `origin`. A new point changes only `currentLine`,
 * whose length is bounded, so redrawing costs the same however long the track is.
 */
export interface Route {
  /** The coordinate of `ROUTE_START`. */
  origin: Coordinate;
  /** Keeps its identity until `currentLine` is full or the segment ends. */
  completedLines: readonly Polyline[];
  currentLine: Polyline;
  /** The latest track point, which no line reaches while it is alone in its segment. */
  position: PlanePoint;
  segment: number;
  /** The last vertex of the drawn lines. */
  end: PlanePoint;
  /** Encloses the drawn lines. */
  bounds: Bounds;
}

function createRoute({ lat, lon, segment }: TrackPoint): Route {
  return {
    origin: { lat, lon },
    completedLines: [],
    currentLine: [ROUTE_START],
    position: ROUTE_START,
    segment,
    end: ROUTE_START,
    bounds: { min: ROUTE_START, max: ROUTE_START },
  };
}

/** Returns every drawn line. A point that is alone in its segment is not a line. */
export function listRouteLines({ completedLines, currentLine }: Route): readonly Polyline[] {
  if (currentLine.length < 2) return completedLines;
  return [...completedLines, simplifyPolyline(currentLine, SIMPLIFICATION_TOLERANCE_M)];
}

function startSegment(route: Route, point: TrackPoint): Route {
  const completedLines = listRouteLines(route);
  if (completedLines.length === 0) return createRoute(point);
  const position = projectCoordinate(point, route.origin);
  return { ...route, completedLines, currentLine: [position], position, segment: point.segment };
}

function appendPoint(route: Route | null, point: TrackPoint): Route {
  if (route === null) return createRoute(point);
  if (point.segment !== route.segment) return startSegment(route, point);

  const position = projectCoordinate(point, route.origin);
  const isLineFull = route.currentLine.length >= MAX_CURRENT_LINE_LENGTH;
  return {
    ...route,
    completedLines: isLineFull ? listRouteLines(route) : route.completedLines,
    currentLine: isLineFull ? [route.position, position] : [...route.currentLine, position],
    position,
    end: position,
    bounds: [route.position, position].reduce(extendBounds, route.bounds),
  };
}

/** Appends `points`, which are in time order. A null route has no points. */
export function extendRoute(route: Route | null, points: readonly TrackPoint[]): Route | null {
  return points.reduce<Route | null>(appendPoint, route);
}
