import { calculateDistanceM } from './coordinate';
import { calculateMovingMs, type Recording } from './recording';
import { MAX_ACCURACY_M, type LocationFix, type TrackPoint } from './trackPoint';

/** The number of latest track points that the filter compares a fix with. */
export const FILTER_POINT_COUNT = 2;

const MAX_SPEED_MPS = { run: 12, walk: 4 } as const;
const DISTANT_FIX_DISTANCE_M = 100;
const MAX_DISTANT_FIX_COUNT = 3;
/** A slower reversal is more likely to be drift during a stop. */
const MAX_TURNAROUND_DURATION_MS = 20_000;

interface Track {
  recording: Recording;
  /** The latest points, in time order. */
  points: readonly TrackPoint[];
}

function changeRecording(track: Track, changes: Partial<Recording>): Track {
  return { ...track, recording: { ...track.recording, ...changes } };
}

/** Returns the point at `index` from the end, unless it belongs to an earlier segment. */
function getSegmentPoint({ recording, points }: Track, index: -1 | -2): TrackPoint | null {
  const point = points.at(index);
  return point?.segment === recording.segment ? point : null;
}

/** Returns how far the user can be at `time` from their position at `startTime`. */
function calculateRangeM(recording: Recording, startTime: number, time: number): number {
  const metersPerMs = MAX_SPEED_MPS[recording.type] / 1000;
  // After a long stop `startTime` is long ago, but skipped fixes have confirmed the position since.
  const confirmedAt = recording.lastUsableFixAt ?? startTime;
  return Math.min(
    metersPerMs * (time - startTime),
    metersPerMs * (time - confirmedAt) + MAX_ACCURACY_M,
  );
}

function acceptFix(track: Track, fix: LocationFix): Track {
  const { recording, points } = track;
  const movingMs = calculateMovingMs(recording, fix.t);
  return {
    points: [...points, { ...fix, segment: recording.segment, movingMs }],
    recording: {
      ...recording,
      distanceM: recording.distanceM + calculateDistanceM(getSegmentPoint(track, -1) ?? fix, fix),
      lastUsableFixAt: fix.t,
      distantFixCount: 0,
      furthestSkippedFix: null,
    },
  };
}

/** A displacement within the fix's own error is noise, which would add up during a stop. */
function skipNearbyFix(track: Track, lastPoint: TrackPoint, fix: LocationFix): Track {
  const { furthestSkippedFix } = track.recording;
  const earlierPoint = getSegmentPoint(track, -2);
  const isFurthest =
    earlierPoint !== null &&
    calculateDistanceM(earlierPoint, fix) >
      calculateDistanceM(earlierPoint, furthestSkippedFix ?? lastPoint);
  return changeRecording(track, {
    lastUsableFixAt: fix.t,
    distantFixCount: 0,
    furthestSkippedFix: isFurthest ? fix : furthestSkippedFix,
  });
}

/** Stores `furthestSkippedFix` as the turning point when `fix` reverses the direction of travel. */
function acceptTurnaround(track: Track, fix: LocationFix): Track {
  const { furthestSkippedFix } = track.recording;
  const lastPoint = getSegmentPoint(track, -1);
  const earlierPoint = getSegmentPoint(track, -2);
  if (furthestSkippedFix === null || lastPoint === null || earlierPoint === null) return track;

  const returnDistanceM = calculateDistanceM(furthestSkippedFix, fix);
  const hasReversed =
    fix.t - earlierPoint.t < MAX_TURNAROUND_DURATION_MS &&
    returnDistanceM >= fix.accuracyM &&
    returnDistanceM <= calculateRangeM(track.recording, furthestSkippedFix.t, fix.t) &&
    calculateDistanceM(earlierPoint, fix) < calculateDistanceM(earlierPoint, lastPoint);
  return hasReversed ? acceptFix(track, furthestSkippedFix) : track;
}

function rejectJump(track: Track, jumpLengthM: number, fix: LocationFix): Track {
  const { segment, distantFixCount: previousCount } = track.recording;
  const distantFixCount = jumpLengthM > DISTANT_FIX_DISTANCE_M ? previousCount + 1 : 0;
  if (distantFixCount < MAX_DISTANT_FIX_COUNT) return changeRecording(track, { distantFixCount });
  // Either the last point was wrong or the user was in a vehicle, so the jump adds no distance.
  return acceptFix(changeRecording(track, { segment: segment + 1 }), fix);
}

function applyAccurateFix(track: Track, fix: LocationFix): Track {
  const lastPoint = getSegmentPoint(track, -1);
  if (lastPoint === null) return acceptFix(track, fix);

  const displacementM = calculateDistanceM(lastPoint, fix);
  if (displacementM < fix.accuracyM) return skipNearbyFix(track, lastPoint, fix);
  const isJump = displacementM > calculateRangeM(track.recording, lastPoint.t, fix.t);
  return isJump ? rejectJump(track, displacementM, fix) : acceptFix(track, fix);
}

function applyFix(track: Track, fix: LocationFix): Track {
  const { state, stateChangedAt, lastFixAt } = track.recording;
  const isOutdated = fix.t < stateChangedAt || fix.t <= (track.points.at(-1)?.t ?? -Infinity);
  if (state !== 'recording' || isOutdated) return track;

  const updatedTrack = changeRecording(track, { lastFixAt: Math.max(fix.t, lastFixAt ?? 0) });
  const isAccurate = fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
  return isAccurate ? applyAccurateFix(acceptTurnaround(updatedTrack, fix), fix) : updatedTrack;
}

/** Filters `fixes`, which may be in any order. `storedPoints` are the track's latest points. */
export function filterFixes(
  recording: Recording,
  storedPoints: readonly TrackPoint[],
  fixes: readonly LocationFix[],
): { recording: Recording; acceptedPoints: TrackPoint[] } {
  const sortedFixes = [...fixes].sort((left, right) => left.t - right.t);
  const track = sortedFixes.reduce(applyFix, { recording, points: storedPoints });
  return { recording: track.recording, acceptedPoints: track.points.slice(storedPoints.length) };
}
