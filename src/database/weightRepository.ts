import type { LocalDate } from '../domain/dates/localDate';
import type { DateRange } from '../domain/weight/movingAverage';
import {
  weightEntrySchema,
  type WeightEntry,
  type WeightReading,
} from '../domain/weight/weightEntry';
import { formatPlaceholders, insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const WEIGHT_COLUMNS = weightEntrySchema.keyof().options;
const SELECT_ENTRIES = `SELECT ${WEIGHT_COLUMNS.join(', ')} FROM weightEntry`;

export async function selectFirstWeightEntry(executor: SqlExecutor): Promise<WeightEntry | null> {
  const [entry] = await executor.selectRows<WeightEntry>(`${SELECT_ENTRIES} ORDER BY date LIMIT 1`);
  return entry ?? null;
}

export async function selectLatestWeightEntry(executor: SqlExecutor): Promise<WeightEntry | null> {
  const [entry] = await executor.selectRows<WeightEntry>(
    `${SELECT_ENTRIES} ORDER BY date DESC LIMIT 1`,
  );
  return entry ?? null;
}

/** Returns the entries of `range`, oldest first. */
export function selectWeightEntriesInRange(
  executor: SqlExecutor,
  range: DateRange,
): Promise<WeightEntry[]> {
  return executor.selectRows(`${SELECT_ENTRIES} WHERE date BETWEEN ? AND ? ORDER BY date`, [
    range.startDate,
    range.endDate,
  ]);
}

/**
 * Returns the readings of `range` for a chart, to 15 significant digits. One JSON value crosses
 * from SQLite to JavaScript much faster than thousands of rows.
 */
export async function selectChartReadings(
  executor: SqlExecutor,
  range: DateRange,
): Promise<WeightReading[]> {
  const rows = await executor.selectRows<{ readingsJson: string }>(
    `SELECT json_group_array(json_object('date', date, 'weightKg', weightKg)) AS readingsJson
     FROM weightEntry WHERE date BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
  return rows.flatMap((row): WeightReading[] => JSON.parse(row.readingsJson));
}

/** Returns up to `maxCount` entries dated on or before `endDate`, newest first. */
export function selectWeightEntriesUntil(
  executor: SqlExecutor,
  endDate: LocalDate,
  maxCount: number,
): Promise<WeightEntry[]> {
  return executor.selectRows(`${SELECT_ENTRIES} WHERE date <= ? ORDER BY date DESC LIMIT ?`, [
    endDate,
    maxCount,
  ]);
}

/** Replaces any stored entry with the same date. */
export function upsertWeightEntries(
  executor: SqlExecutor,
  entries: readonly WeightEntry[],
): Promise<void> {
  return insertRows(executor, 'weightEntry', WEIGHT_COLUMNS, entries, { conflictColumn: 'date' });
}

export async function deleteWeightEntries(
  executor: SqlExecutor,
  dates: readonly LocalDate[],
): Promise<void> {
  const sql = `DELETE FROM weightEntry WHERE date IN (${formatPlaceholders(dates.length)})`;
  await executor.runStatement(sql, dates);
}
