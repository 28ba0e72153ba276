import type { Coordinate } from '../../src/domain/tracking/coordinate';
import type { PlanePoint } from '../../src/domain/tracking/planeGeometry';

/** The coordinate of column 0, row 0 of an invented town. Every generated route starts there. */
export const GRID_ORIGIN: Coordinate = { lat: 52.2, lon: 0.12 };
export const BLOCK_LENGTH_M = 110;

const GRID_ROTATION_RADIANS = 0.35;

/** Returns the meters from `GRID_ORIGIN`. Sine terms curve the streets and vary the block sizes. */
export function getIntersection(column: number, row: number): PlanePoint {
  const x = column + 0.22 * Math.sin(column * 1.7) + 1.1 * Math.sin(row / 3.6);
  const y = row + 0.22 * Math.sin(row * 2.3) + 0.9 * Math.sin(column / 4.3);
  const cosine = Math.cos(GRID_ROTATION_RADIANS);
  const sine = Math.sin(GRID_ROTATION_RADIANS);
  return {
    x: BLOCK_LENGTH_M * (x * cosine - y * sine),
    y: BLOCK_LENGTH_M * (x * sine + y * cosine),
  };
}
