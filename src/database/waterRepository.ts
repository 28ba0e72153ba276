import type { LocalDate } from '../domain/dates/localDate';
import { waterLogSchema, type WaterLog } from '../domain/water/waterLog';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const WATER_COLUMNS = waterLogSchema.keyof().options;

/** Returns the logs from `startDate` to `endDate` inclusive, newest first. */
export function selectWaterLogs(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate = startDate,
): Promise<WaterLog[]> {
  return executor.selectRows<WaterLog>(
    `SELECT id, date, timestamp, ml FROM waterLog
     WHERE date BETWEEN ? AND ? ORDER BY date DESC, timestamp DESC`,
    [startDate, endDate],
  );
}

export function insertWaterLogs(executor: SqlExecutor, logs: readonly WaterLog[]): Promise<void> {
  return insertRows(executor, 'waterLog', WATER_COLUMNS, logs);
}

export async function deleteWaterLog(executor: SqlExecutor, logId: string): Promise<void> {
  await executor.runStatement('DELETE FROM waterLog WHERE id = ?', [logId]);
}
