import type { DisplayUnit } from '../units/units';
import { calculateDistanceM } from './coordinate';
import type { TrackPoint } from './trackPoint';

const PACE_WINDOW_MS = 30_000;
const MIN_PACE_WINDOW_MS = 8000;
/** With no new track point for this long, the user has stopped or the signal is lost. */
const MAX_POINT_AGE_MS = 15_000;
/** The pace over a shorter distance is mostly position error. */
const MIN_PACE_DISTANCE_M = 10;

/** Seconds per meter. Null when there is too little movement to calculate it. */
export type Pace = number | null;

/** The totals of a whole activity, or of one split. */
export interface Interval {
  distanceM: number;
  movingSec: number;
}

interface TrackEdge {
  start: TrackPoint;
  end: TrackPoint;
  lengthM: number;
}

/** Pairs each point with the previous point of its segment. */
function listTrackEdges(points: readonly TrackPoint[]): TrackEdge[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (start?.segment !== end.segment) return [];
    return [{ start, end, lengthM: calculateDistanceM(start, end) }];
  });
}

export function calculatePace({ distanceM, movingSec }: Interval): Pace {
  return distanceM < MIN_PACE_DISTANCE_M ? null : movingSec / distanceM;
}

/** Returns the end of `points` over which the current pace is averaged. */
export function getPaceWindow(points: readonly TrackPoint[]): TrackPoint[] {
  const lastPoint = points.at(-1);
  return points.filter(
    (point) => point.segment === lastPoint?.segment && lastPoint.t - point.t <= PACE_WINDOW_MS,
  );
}

export function calculateCurrentPace(paceWindow: readonly TrackPoint[], time: number): Pace {
  const firstPoint = paceWindow[0];
  const lastPoint = paceWindow.at(-1);
  if (firstPoint === undefined || lastPoint === undefined) return null;

  const durationMs = lastPoint.t - firstPoint.t;
  if (durationMs < MIN_PACE_WINDOW_MS || time - lastPoint.t > MAX_POINT_AGE_MS) return null;
  const distanceM = listTrackEdges(paceWindow).reduce((sum, edge) => sum + edge.lengthM, 0);
  return calculatePace({ distanceM, movingSec: durationMs / 1000 });
}

/**
 * Cuts the track at each multiple of `splitLengthM`, interpolating the moving time there. The last,
 * partial split takes the rest of `totalMovingSec`, and is omitted when it is too short for a pace.
 */
export function calculateSplits(
  points: readonly TrackPoint[],
  totalMovingSec: number,
  splitLengthM: number,
): Interval[] {
  const splits: Interval[] = [];
  let splitStartSec = 0;
  let splitDistanceM = 0;
  for (const { start, end, lengthM } of listTrackEdges(points)) {
    splitDistanceM += lengthM;
    while (splitDistanceM >= splitLengthM) {
      splitDistanceM -= splitLengthM;
      const overshootMs = (end.movingMs - start.movingMs) * (splitDistanceM / lengthM);
      const boundarySec = (end.movingMs - overshootMs) / 1000;
      splits.push({ distanceM: splitLengthM, movingSec: boundarySec - splitStartSec });
      splitStartSec = boundarySec;
    }
  }
  const remainder = { distanceM: splitDistanceM, movingSec: totalMovingSec - splitStartSec };
  return calculatePace(remainder) === null ? splits : [...splits, remainder];
}

/** Seconds per meter. Every result of `calculateSplits` is long enough to have a pace. */
export function calculateSplitPace({ distanceM, movingSec }: Interval): number {
  return movingSec / distanceM;
}

/** A partial split has an unreliable pace, so it is compared only when there is no full split. */
export function findFastestPace(splits: readonly Interval[], splitLengthM: number): number {
  const fullSplits = splits.filter((split) => split.distanceM === splitLengthM);
  return Math.min(...(fullSplits.length > 0 ? fullSplits : splits).map(calculateSplitPace));
}

/** `5:07`, or `1:05:07` from one hour. */
export function formatDuration(durationSec: number): string {
  // Rounding first turns 359.6 s into 6:00 instead of 5:60.
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** The time for one `unit` of distance: `6:02`, or dashes without a pace. */
export function formatPace(pace: Pace, unit: DisplayUnit): string {
  return pace === null ? '--:--' : formatDuration(pace * unit.metricValue);
}
