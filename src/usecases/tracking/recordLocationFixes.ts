import { selectRecording, upsertRecording } from '../../database/recordingRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import { insertTrackPoints, selectLastTrackPoints } from '../../database/trackPointRepository';
import { FILTER_POINT_COUNT, filterFixes } from '../../domain/tracking/fixFilter';
import {
  applyProcessStart,
  needsLocationUpdates,
  type Recording,
} from '../../domain/tracking/recording';
import type { LocationFix } from '../../domain/tracking/trackPoint';
import type { TrackingServices } from './trackingServices';

async function storeFixes(
  transaction: SqlExecutor,
  fixes: readonly LocationFix[],
  processStartedAt: number,
): Promise<Recording | null> {
  const storedRecording = await selectRecording(transaction);
  if (storedRecording?.state !== 'recording') return storedRecording;

  const { activityId } = storedRecording;
  const { recording, acceptedPoints } = filterFixes(
    applyProcessStart(storedRecording, processStartedAt),
    await selectLastTrackPoints(transaction, activityId, FILTER_POINT_COUNT),
    fixes,
  );
  await insertTrackPoints(transaction, activityId, acceptedPoints);
  await upsertRecording(transaction, recording);
  return recording;
}

/**
 * Filters `fixes` and stores the result in one transaction. It keeps no state in memory, because
 * the system can call it in a new process with no UI, and its calls can overlap.
 */
export async function recordLocationFixes(
  { database, locationTracker }: TrackingServices,
  fixes: readonly LocationFix[],
): Promise<void> {
  const { processStartedAt } = locationTracker;
  const recording = await database.runTransaction((transaction) =>
    storeFixes(transaction, fixes, processStartedAt),
  );
  // The system keeps a subscription across restarts, so one without a recording is ended here.
  if (!needsLocationUpdates(recording, processStartedAt)) await locationTracker.stopUpdates();
}
