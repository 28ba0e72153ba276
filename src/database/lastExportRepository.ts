import type { LocalDate } from '../domain/dates/localDate';
import type { SqlExecutor } from './sqlConnection';

export async function selectLastExportDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const [row] = await executor.selectRows<{ date: LocalDate }>('SELECT date FROM lastExport');
  return row?.date ?? null;
}

export async function upsertLastExportDate(executor: SqlExecutor, date: LocalDate): Promise<void> {
  await executor.runStatement('REPLACE INTO lastExport (id, date) VALUES (1, ?)', [date]);
}
