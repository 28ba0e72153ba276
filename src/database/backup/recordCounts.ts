import {
  COLLECTION_NAMES,
  createCollectionMap,
  type CollectionName,
  type RecordCounts,
} from '../../domain/backup/backupFormat';
import type { SqlExecutor } from '../sqlConnection';

const FROM_CLAUSES: Record<CollectionName, string> = {
  dailyTargets: 'dailyTargets',
  weightEntries: 'weightEntry',
  foods: 'food',
  diaryEntries: 'diaryEntry',
  savedMeals: 'savedMeal',
  waterLogs: 'waterLog',
  dailySteps: 'dailySteps',
  activities: `activity WHERE state = 'saved'`,
};

async function countRows(executor: SqlExecutor, fromClause: string): Promise<number> {
  const [row] = await executor.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${fromClause}`,
  );
  return row?.rowCount ?? 0;
}

/** Counts the records that an export would hold. */
export async function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  const counts = createCollectionMap(() => 0);
  for (const name of COLLECTION_NAMES) counts[name] = await countRows(executor, FROM_CLAUSES[name]);
  return counts;
}

export function countTrackPoints(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'trackPoint');
}
