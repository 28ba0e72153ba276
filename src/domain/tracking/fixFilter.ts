import { calculateDistanceM } from './coordinate';
import { calculateMovingMs, type Recording } from './recording';
import { MAX_ACCURACY_M, type LocationFix, type TrackPoint } from './trackPoint';

const MAX_SPEED_MPS = { run: 12, walk: 4 } as const;
const DISTANT_FIX_DISTANCE_M = 100;
const MAX_DISTANT_FIX_COUNT = 3;

interface FixResult {
  changes: Partial<Recording>;
  isAccepted: boolean;
}

function exceedsMaxSpeed(recording: Recording, lastPoint: TrackPoint, fix: LocationFix): boolean {
  const calculateRangeM = (startTime: number): number =>
    (MAX_SPEED_MPS[recording.type] * (fix.t - startTime)) / 1000;
  // After a long stop the last point is old, but later fixes have confirmed its position.
  const rangeFromConfirmationM =
    calculateRangeM(recording.lastUsableFixAt ?? lastPoint.t) + MAX_ACCURACY_M;
  const rangeM = Math.min(calculateRangeM(lastPoint.t), rangeFromConfirmationM);
  return calculateDistanceM(lastPoint, fix) > rangeM;
}

function filterFix(
  recording: Recording,
  lastPoint: TrackPoint | null,
  fix: LocationFix,
): FixResult {
  const isAccurate = fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
  if (!isAccurate) return { changes: {}, isAccepted: false };

  const usableFixChanges = { lastUsableFixAt: fix.t, distantFixCount: 0 };
  if (lastPoint?.segment !== recording.segment) {
    return { changes: usableFixChanges, isAccepted: true };
  }

  const edgeLengthM = calculateDistanceM(lastPoint, fix);
  // A displacement within the fix's own error is noise, which would add up while standing still.
  if (edgeLengthM < fix.accuracyM) return { changes: usableFixChanges, isAccepted: false };
  if (!exceedsMaxSpeed(recording, lastPoint, fix)) {
    const distanceM = recording.distanceM + edgeLengthM;
    return { changes: { ...usableFixChanges, distanceM }, isAccepted: true };
  }

  const distantFixCount = edgeLengthM > DISTANT_FIX_DISTANCE_M ? recording.distantFixCount + 1 : 0;
  if (distantFixCount < MAX_DISTANT_FIX_COUNT) {
    return { changes: { distantFixCount }, isAccepted: false };
  }
  // Either the last point was wrong or the user was in a vehicle, so the jump adds no distance.
  return { changes: { ...usableFixChanges, segment: recording.segment + 1 }, isAccepted: true };
}

/** Filters a batch of `fixes`, which may be in any order. A stopped recording ignores them. */
export function applyFixes(
  initialRecording: Recording,
  lastStoredPoint: TrackPoint | null,
  fixes: readonly LocationFix[],
): { recording: Recording; acceptedPoints: TrackPoint[] } {
  let recording = initialRecording;
  const acceptedPoints: TrackPoint[] = [];
  if (recording.state !== 'recording') return { recording, acceptedPoints };

  for (const fix of [...fixes].sort((left, right) => left.t - right.t)) {
    const lastPoint = acceptedPoints.at(-1) ?? lastStoredPoint;
    const isOutdated = fix.t < recording.stateChangedAt || (lastPoint && fix.t <= lastPoint.t);
    if (isOutdated) continue;

    const { changes, isAccepted } = filterFix(recording, lastPoint, fix);
    recording = { ...recording, ...changes, lastFixAt: Math.max(fix.t, recording.lastFixAt ?? 0) };
    if (isAccepted) {
      const movingMs = calculateMovingMs(recording, fix.t);
      acceptedPoints.push({ ...fix, segment: recording.segment, movingMs });
    }
  }
  return { recording, acceptedPoints };
}
