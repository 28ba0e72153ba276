import { deleteActivity, selectActivity, updateActivity } from '../../database/activityRepository';
import { selectRequiredProfile } from '../../database/profileRepository';
import {
  deleteRecording,
  selectRecording,
  upsertRecording,
} from '../../database/recordingRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import { selectSegmentPeriods, selectTrackPoints } from '../../database/trackPointRepository';
import { calculateActivityKcal, canSaveActivity } from '../../domain/tracking/activity';
import { applyPause, calculateMovingSec } from '../../domain/tracking/recording';
import { createThumbnailPath } from '../../domain/tracking/routeThumbnail';
import type { Services, StorageServices } from '../../services/services';
import type { TrackingServices } from './trackingServices';

type FinishServices = TrackingServices & Pick<Services, 'stepCounter'>;

async function storeTotals(transaction: SqlExecutor, time: number): Promise<string> {
  const storedRecording = await selectRecording(transaction);
  if (storedRecording === null) throw new Error('Table recording must have 1 row, found 0');

  const recording = applyPause(storedRecording, time);
  const { activityId, type } = recording;
  const movingSec = calculateMovingSec(recording, time);
  const { currentWeightKg } = await selectRequiredProfile(transaction);
  await upsertRecording(transaction, { ...recording, state: 'finished' });
  await updateActivity(transaction, activityId, {
    endedAt: recording.stateChangedAt,
    movingSec,
    kcal: calculateActivityKcal(type, currentWeightKg, movingSec),
    // A resumed activity still has the step count of its previous finish.
    steps: null,
    thumbnailPath: createThumbnailPath(await selectTrackPoints(transaction, activityId)),
  });
  return activityId;
}

/** Counts by segment, which leaves out the steps taken during pauses. */
async function countActivitySteps(
  { database, stepCounter }: FinishServices,
  activityId: string,
): Promise<number | null> {
  let totalSteps = 0;
  for (const { startTime, endTime } of await selectSegmentPeriods(database, activityId)) {
    totalSteps += (await stepCounter.countSteps(startTime, endTime)) ?? 0;
  }
  return totalSteps > 0 ? totalSteps : null;
}

/** Ends the location updates and stores the totals. Resolves to the activity's id. */
export async function finishRecording(services: FinishServices): Promise<string> {
  const { database, clock, locationTracker } = services;
  const activityId = await database.runTransaction((transaction) =>
    storeTotals(transaction, clock.getTime()),
  );
  await locationTracker.stopUpdates();
  try {
    const steps = await countActivitySteps(services, activityId);
    await updateActivity(database, activityId, { steps });
  } catch (error) {
    // The totals are committed, and an activity is valid without a step count.
    console.warn(`Storing the step count of activity ${activityId} failed`, error);
  }
  return activityId;
}

/** Adds a finished activity, and its kcal, to its date. */
export function saveActivity({ database }: StorageServices, activityId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const activity = await selectActivity(transaction, activityId);
    if (activity?.state !== 'finished' || !canSaveActivity(activity)) {
      throw new Error(`Activity ${activityId} must be finished and long enough to be saved`);
    }
    await updateActivity(transaction, activityId, { state: 'saved' });
    await deleteRecording(transaction, activityId);
  });
}

/** Deletes an activity in any state, with its track points. */
export async function discardActivity(
  { database, locationTracker }: TrackingServices,
  activityId: string,
): Promise<void> {
  await deleteActivity(database, activityId);
  if ((await selectRecording(database)) === null) await locationTracker.stopUpdates();
}
