import type { Recording } from '../domain/tracking/recording';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const RECORDING_COLUMNS = [
  'activityId',
  'stateChangedAt',
  'previousMovingMs',
  'lastFixAt',
  'lastUsableFixAt',
  'segment',
  'distantFixCount',
] as const;

export async function selectRecording(executor: SqlExecutor): Promise<Recording | null> {
  // CROSS JOIN makes the one-row table the outer loop, so that `activity` is never scanned.
  const [recording] = await executor.selectRows<Recording>(
    `SELECT recording.*, type, state, distanceM
     FROM recording CROSS JOIN activity ON activity.id = recording.activityId`,
  );
  return recording ?? null;
}

/** Writes two tables, so it must run in a transaction. The activity must already be stored. */
export async function upsertRecording(
  transaction: SqlExecutor,
  recording: Recording,
): Promise<void> {
  await insertRows(transaction, 'recording', RECORDING_COLUMNS, [recording], {
    conflictColumn: 'activityId',
  });
  await transaction.runStatement('UPDATE activity SET state = ?, distanceM = ? WHERE id = ?', [
    recording.state,
    recording.distanceM,
    recording.activityId,
  ]);
}

export async function deleteRecording(executor: SqlExecutor, activityId: string): Promise<void> {
  await executor.runStatement('DELETE FROM recording WHERE activityId = ?', [activityId]);
}
