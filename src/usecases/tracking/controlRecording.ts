import { insertActivities } from '../../database/activityRepository';
import { selectRecording, upsertRecording } from '../../database/recordingRepository';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { createActivity, type ActivityType } from '../../domain/tracking/activity';
import {
  applyPause,
  applyProcessStart,
  applyResume,
  createRecording,
  needsLocationUpdates,
  type Recording,
} from '../../domain/tracking/recording';
import type { TrackingServices } from './trackingServices';

function updateRecording(
  database: SqlDatabase,
  applyChange: (recording: Recording) => Recording,
): Promise<Recording | null> {
  return database.runTransaction(async (transaction) => {
    const storedRecording = await selectRecording(transaction);
    if (storedRecording === null) return null;
    const recording = applyChange(storedRecording);
    await upsertRecording(transaction, recording);
    return recording;
  });
}

export async function pauseRecording({ database, clock }: TrackingServices): Promise<void> {
  await updateRecording(database, (recording) => applyPause(recording, clock.getTime()));
}

/**
 * Resumes the unsaved activity, or starts one of `type` when there is none. Resolves to its state,
 * which is `paused` when the system refuses to start the location updates.
 */
export async function startRecording(
  services: TrackingServices,
  type: ActivityType,
): Promise<Recording['state']> {
  const { database, clock, generateId, locationTracker } = services;
  await database.runTransaction(async (transaction) => {
    const recording = await selectRecording(transaction);
    if (recording !== null) {
      await upsertRecording(transaction, applyResume(recording, clock.getTime()));
      return;
    }
    const activity = createActivity(generateId(), type, clock.getTime());
    await insertActivities(transaction, [activity]);
    await upsertRecording(transaction, createRecording(activity));
  });

  try {
    await locationTracker.startUpdates();
    return 'recording';
  } catch (error) {
    console.warn('Starting the location updates failed', error);
    // A running timer would hide that nothing is being recorded.
    await pauseRecording(services);
    return 'paused';
  }
}

/** Android drops the subscription when it is restored while location services are off. */
export async function renewLocationUpdates(services: TrackingServices): Promise<void> {
  const { database, locationTracker } = services;
  const recording = await selectRecording(database);
  if (recording?.state === 'recording' && (await locationTracker.getAccess()) === 'granted') {
    await locationTracker.startUpdates();
  }
}

/** Returns what an earlier launch left unsaved, paused if the app was dead for over a minute. */
export async function recoverRecording(services: TrackingServices): Promise<Recording | null> {
  const { database, locationTracker } = services;
  const { processStartedAt } = locationTracker;
  const recording = await updateRecording(database, (storedRecording) =>
    applyProcessStart(storedRecording, processStartedAt),
  );
  if (!needsLocationUpdates(recording, processStartedAt)) await locationTracker.stopUpdates();
  return recording;
}
