import type { Recording } from '../domain/tracking/recording';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

/** `furthestSkippedFix` is stored as JSON. */
type RecordingRow = Omit<Recording, 'furthestSkippedFix'> & { furthestSkippedFix: string };

const RECORDING_COLUMNS = [
  'activityId',
  'stateChangedAt',
  'previousMovingMs',
  'lastFixAt',
  'lastUsableFixAt',
  'segment',
  'distantFixCount',
  'furthestSkippedFix',
] as const;

export async function selectRecording(executor: SqlExecutor): Promise<Recording | null> {
  // CROSS JOIN makes the one-row table the outer loop, so that `activity` is never scanned.
  const [row] = await executor.selectRows<RecordingRow>(
    `SELECT recording.*, type, state, distanceM
     FROM recording CROSS JOIN activity ON activity.id = recording.activityId`,
  );
  return row ? { ...row, furthestSkippedFix: JSON.parse(row.furthestSkippedFix) } : null;
}

/** Writes two tables, so it must run in a transaction. The activity must already be stored. */
export async function upsertRecording(
  transaction: SqlExecutor,
  recording: Recording,
): Promise<void> {
  const row = { ...recording, furthestSkippedFix: JSON.stringify(recording.furthestSkippedFix) };
  await insertRows(transaction, 'recording', RECORDING_COLUMNS, [row], {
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
