import type { LocalDate } from '../domain/dates/localDate';
import { weightEntrySchema, type WeightEntry } from '../domain/weight/weightEntry';
import { insertRows } from './insertRows';
import type { SqlExecutor, SqlValue } from './sqlConnection';

const WEIGHT_COLUMNS = weightEntrySchema.keyof().options;
const SELECT_ENTRIES = `SELECT ${WEIGHT_COLUMNS.join(', ')} FROM weightEntry`;

async function selectOneEntry(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<WeightEntry | null> {
  const sql = `${SELECT_ENTRIES} ${clauses} LIMIT 1`;
  const [entry] = await executor.selectRows<WeightEntry>(sql, parameters);
  return entry ?? null;
}

export function selectLatestWeightEntry(executor: SqlExecutor): Promise<WeightEntry | null> {
  return selectOneEntry(executor, 'ORDER BY date DESC');
}

export function selectWeightEntry(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<WeightEntry | null> {
  return selectOneEntry(executor, 'WHERE date = ?', [date]);
}

/** Replaces any stored entry with the same date. */
export function upsertWeightEntries(
  executor: SqlExecutor,
  entries: readonly WeightEntry[],
): Promise<void> {
  return insertRows(executor, 'weightEntry', WEIGHT_COLUMNS, entries, { conflictColumn: 'date' });
}
