import {
  calculatePlaneDistance,
  interpolatePoint,
  type PlanePoint,
} from '../../src/domain/tracking/planeGeometry';
import type { RandomGenerator } from '../random';
import { BLOCK_LENGTH_M, getIntersection } from './streetGrid';

type GridMove = readonly [columnCount: number, rowCount: number];

/** A closed route along the street grid. */
export interface StreetLoop {
  edges: { start: PlanePoint; end: PlanePoint; startDistanceM: number; lengthM: number }[];
  lengthM: number;
}

/** Returns the moves around a rectangle of `blockCount` blocks, with a random notch per corner. */
function generateMoves(blockCount: number, generateRandom: RandomGenerator): GridMove[] {
  const width = Math.round((blockCount / 2) * (0.35 + 0.3 * generateRandom()));
  const height = Math.round(blockCount / 2) - width;
  const generateNotch = (): GridMove => [
    Math.floor((generateRandom() * (width + 1)) / 2),
    Math.floor((generateRandom() * (height + 1)) / 2),
  ];
  const [[x1, y1], [x2, y2], [x3, y3]] = [generateNotch(), generateNotch(), generateNotch()];
  const columnCounts = [width - x1, x1, -x2, x2 + x3 - width, -x3];
  const rowCounts = [y1, height - y1 - y2, y2, -y3, y3 - height];
  return columnCounts.flatMap((columnCount, index): GridMove[] => [
    [columnCount, 0],
    [0, rowCounts[index] ?? 0],
  ]);
}

/** Generates a loop of about `targetLengthM` that starts and ends at the grid's origin. */
export function generateStreetLoop(
  targetLengthM: number,
  generateRandom: RandomGenerator,
): StreetLoop {
  const columnSign = generateRandom() < 0.5 ? -1 : 1;
  const rowSign = generateRandom() < 0.5 ? -1 : 1;
  const moves = generateMoves(targetLengthM / BLOCK_LENGTH_M, generateRandom);
  const loop: StreetLoop = { edges: [], lengthM: 0 };
  let column = 0;
  let row = 0;
  for (const [columnCount, rowCount] of moves) {
    for (let block = 0; block < Math.abs(columnCount + rowCount); block++) {
      const start = getIntersection(column, row);
      column += columnSign * Math.sign(columnCount);
      row += rowSign * Math.sign(rowCount);
      const end = getIntersection(column, row);
      const lengthM = calculatePlaneDistance(start, end);
      loop.edges.push({ start, end, startDistanceM: loop.lengthM, lengthM });
      loop.lengthM += lengthM;
    }
  }
  return loop;
}

/** Returns the position after `distanceM`, which may span several laps. */
export function getLoopPosition(loop: StreetLoop, distanceM: number): PlanePoint {
  const lapDistanceM = distanceM % loop.lengthM;
  const edge = loop.edges.find(
    ({ startDistanceM, lengthM }) => lapDistanceM <= startDistanceM + lengthM,
  );
  if (edge === undefined) throw new RangeError(`loop has no edge at distanceM ${distanceM}`);
  const fraction = (lapDistanceM - edge.startDistanceM) / edge.lengthM;
  return interpolatePoint(edge.start, edge.end, fraction);
}
