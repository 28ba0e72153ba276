import type { PlanePoint } from './planeGeometry';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** In degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** Returns the length of a degree of longitude at `lat`, relative to that at the equator. */
function getLongitudeScale({ lat }: Coordinate): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function calculateHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(start: Coordinate, end: Coordinate): number {
  const haversine =
    calculateHaversine(end.lat - start.lat) +
    getLongitudeScale(start) * getLongitudeScale(end) * calculateHaversine(end.lon - start.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the meters east (`x`) and south (`y`) of `origin`, in an equirectangular projection. */
export function projectCoordinate(coordinate: Coordinate, origin: Coordinate): PlanePoint {
  // Wrapping to [-180, 180) keeps a route that crosses the antimeridian continuous.
  const longitudeOffset = ((coordinate.lon - origin.lon + 540) % 360) - 180;
  return {
    x: longitudeOffset * METERS_PER_DEGREE * getLongitudeScale(origin),
    y: (origin.lat - coordinate.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `projectCoordinate`. Beyond the antimeridian, `lon` exceeds ±180. */
export function unprojectPoint(point: PlanePoint, origin: Coordinate): Coordinate {
  return {
    lat: origin.lat - point.y / METERS_PER_DEGREE,
    lon: origin.lon + point.x / (METERS_PER_DEGREE * getLongitudeScale(origin)),
  };
}
