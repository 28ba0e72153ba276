import type { Activity } from './activity';
import type { LocationFix } from './trackPoint';

const MAX_PROCESS_GAP_MS = 60_000;
const STALE_FIX_AGE_MS = 10_000;
/** One or two rejected fixes are normal, and must not make the badge flicker. */
const MAX_REJECTION_PERIOD_MS = 2500;

/** The state of the activity that is not saved yet. Timestamps are epoch milliseconds. */
export interface Recording extends Pick<Activity, 'type' | 'distanceM'> {
  activityId: string;
  state: Exclude<Activity['state'], 'saved'>;
  /** When the moving time last started or stopped. */
  stateChangedAt: number;
  /** The moving time at `stateChangedAt`. */
  previousMovingMs: number;
  /** The latest fix since the start or resumption, rejected or not. */
  lastFixAt: number | null;
  /** The latest of those fixes that passed the accuracy and speed filters. */
  lastUsableFixAt: number | null;
  /** The segment of the next track point. */
  segment: number;
  /** The number of consecutive speed rejections far from the last track point. */
  distantFixCount: number;
  /** Of the fixes too close to the last track point to be stored, the one furthest beyond it. */
  furthestSkippedFix: LocationFix | null;
}

export type GpsSignal = 'waiting' | 'weak' | 'good';

export function createRecording({ id, type, startedAt }: Activity): Recording {
  return {
    activityId: id,
    type,
    state: 'recording',
    distanceM: 0,
    stateChangedAt: startedAt,
    previousMovingMs: 0,
    lastFixAt: null,
    lastUsableFixAt: null,
    segment: 0,
    distantFixCount: 0,
    furthestSkippedFix: null,
  };
}

export function calculateMovingMs(recording: Recording, time: number): number {
  const { state, previousMovingMs, stateChangedAt } = recording;
  return previousMovingMs + (state === 'recording' ? Math.max(0, time - stateChangedAt) : 0);
}

export function calculateMovingSec(recording: Recording, time: number): number {
  return Math.floor(calculateMovingMs(recording, time) / 1000);
}

/** Stops the moving time at `time`. A recording that is already stopped is returned unchanged. */
export function applyPause(recording: Recording, time: number): Recording {
  if (recording.state !== 'recording') return recording;
  const previousMovingMs = calculateMovingMs(recording, time);
  return { ...recording, state: 'paused', stateChangedAt: time, previousMovingMs };
}

/** Continues in a new segment. A recording that is already running is returned unchanged. */
export function applyResume(recording: Recording, time: number): Recording {
  if (recording.state === 'recording') return recording;
  return {
    ...recording,
    state: 'recording',
    stateChangedAt: time,
    lastFixAt: null,
    lastUsableFixAt: null,
    segment: recording.segment + 1,
    distantFixCount: 0,
    furthestSkippedFix: null,
  };
}

/** Pauses the recording at its last fix if no process ran from then until `processStartedAt`. */
export function applyProcessStart(recording: Recording, processStartedAt: number): Recording {
  const lastActiveAt = recording.lastFixAt ?? recording.stateChangedAt;
  const wasInterrupted = processStartedAt - lastActiveAt > MAX_PROCESS_GAP_MS;
  return wasInterrupted ? applyPause(recording, lastActiveAt) : recording;
}

/** Updates continue through a pause that began in this process, so that resuming is immediate. */
export function needsLocationUpdates(
  recording: Recording | null,
  processStartedAt: number,
): boolean {
  if (recording?.state === 'paused') return recording.stateChangedAt >= processStartedAt;
  return recording?.state === 'recording';
}

export function getGpsSignal({ lastFixAt, lastUsableFixAt }: Recording, time: number): GpsSignal {
  if (lastFixAt === null) return 'waiting';
  if (lastUsableFixAt === null) return 'weak';
  const isStale = time - lastUsableFixAt > STALE_FIX_AGE_MS;
  const isPoor = lastFixAt - lastUsableFixAt > MAX_REJECTION_PERIOD_MS;
  return isStale || isPoor ? 'weak' : 'good';
}
