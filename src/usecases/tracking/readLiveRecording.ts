import { selectRecording } from '../../database/recordingRepository';
import { selectTrackPoints } from '../../database/trackPointRepository';
import { calculateCurrentPace, getPaceWindow, type Pace } from '../../domain/tracking/pace';
import { getGpsSignal, type GpsSignal, type Recording } from '../../domain/tracking/recording';
import { extendRoute, type Route } from '../../domain/tracking/route';
import type { TrackPoint } from '../../domain/tracking/trackPoint';
import type { StorageServices } from '../../services/services';

export interface LiveRecording {
  recording: Recording;
  route: Route | null;
  paceWindow: readonly TrackPoint[];
  currentPace: Pace;
  signal: GpsSignal;
}

/** Returns the unsaved activity, or null. Only the points stored since `previous` are read. */
export async function readLiveRecording(
  { database, clock }: StorageServices,
  previous: LiveRecording | null,
): Promise<LiveRecording | null> {
  const recording = await selectRecording(database);
  if (recording === null) return null;

  const cached = previous?.recording.activityId === recording.activityId ? previous : null;
  const cachedPoints = cached?.paceWindow ?? [];
  const newPoints = await selectTrackPoints(database, recording.activityId, cachedPoints.at(-1)?.t);
  const paceWindow = getPaceWindow([...cachedPoints, ...newPoints]);
  const time = clock.getTime();
  const isWindowCurrent =
    recording.state === 'recording' && paceWindow[0]?.segment === recording.segment;
  return {
    recording,
    route: extendRoute(cached?.route ?? null, newPoints),
    paceWindow,
    currentPace: isWindowCurrent ? calculateCurrentPace(paceWindow, time) : null,
    signal: getGpsSignal(recording, time),
  };
}
