import { weightEntrySchema, type WeightEntry } from '../domain/weight/weightEntry';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const WEIGHT_COLUMNS = weightEntrySchema.keyof().options;

export async function selectLatestWeightEntry(executor: SqlExecutor): Promise<WeightEntry | null> {
  const [entry] = await executor.selectRows<WeightEntry>(
    'SELECT id, date, weightKg FROM weightEntry ORDER BY date DESC LIMIT 1',
  );
  return entry ?? null;
}

/** Replaces any stored entry with the same date. */
export function upsertWeightEntries(
  executor: SqlExecutor,
  entries: readonly WeightEntry[],
): Promise<void> {
  return insertRows(executor, 'weightEntry', WEIGHT_COLUMNS, entries, { conflictColumn: 'date' });
}
