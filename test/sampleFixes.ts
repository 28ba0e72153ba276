import { unprojectPoint } from '../src/domain/tracking/coordinate';
import type { LocationFix, TrackPoint } from '../src/domain/tracking/trackPoint';

export const TRACK_ORIGIN = { lat: 51.5, lon: -0.1 };

/** A fix `eastM` east of `TRACK_ORIGIN`, `timeSec` after the epoch. */
export function createFix(
  timeSec: number,
  eastM: number,
  changes: Partial<LocationFix> = {},
): LocationFix {
  const coordinate = unprojectPoint({ x: eastM, y: 0 }, TRACK_ORIGIN);
  return { ...coordinate, t: Math.round(timeSec * 1000), accuracyM: 5, ...changes };
}

/** As `createFix`, in an activity that started at the epoch. */
export function createPoint(
  timeSec: number,
  eastM: number,
  changes: Partial<TrackPoint> = {},
): TrackPoint {
  return { ...createFix(timeSec, eastM), segment: 0, movingMs: timeSec * 1000, ...changes };
}
