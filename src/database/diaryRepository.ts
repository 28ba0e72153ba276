import type { LocalDate } from '../domain/dates/localDate';
import type { DiaryEntry, EntryStatus } from '../domain/diary/diaryEntry';
import { insertRows } from './insertRows';
import { decodeSnapshot, encodeSnapshot, SNAPSHOT_COLUMNS, type SnapshotRow } from './snapshotRow';
import type { SqlExecutor } from './sqlConnection';

const OWN_COLUMNS = ['id', 'date', 'meal', 'status', 'createdAt'] as const;
const ENTRY_COLUMNS = [...OWN_COLUMNS, ...SNAPSHOT_COLUMNS];

type DiaryEntryRow = Pick<DiaryEntry, (typeof OWN_COLUMNS)[number]> & SnapshotRow;

function decodeDiaryEntry(row: DiaryEntryRow): DiaryEntry {
  const { id, date, meal, status, createdAt } = row;
  return { id, date, meal, status, createdAt, ...decodeSnapshot(row) };
}

/** Returns the entries dated `startDate` to `endDate` inclusive, in date and creation order. */
export async function selectDiaryEntries(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate = startDate,
): Promise<DiaryEntry[]> {
  const rows = await executor.selectRows<DiaryEntryRow>(
    'SELECT * FROM diaryEntry WHERE date BETWEEN ? AND ? ORDER BY date, createdAt',
    [startDate, endDate],
  );
  return rows.map(decodeDiaryEntry);
}

/** Returns the greatest `createdAt` of the entries on `date`, or 0 when there is none. */
export async function selectLastCreatedAt(executor: SqlExecutor, date: LocalDate): Promise<number> {
  const [row] = await executor.selectRows<{ createdAt: number | null }>(
    'SELECT max(createdAt) AS createdAt FROM diaryEntry WHERE date = ?',
    [date],
  );
  return row?.createdAt ?? 0;
}

export function upsertDiaryEntries(
  executor: SqlExecutor,
  entries: readonly DiaryEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, ...encodeSnapshot(entry) }));
  return insertRows(executor, 'diaryEntry', ENTRY_COLUMNS, rows, { conflictColumn: 'id' });
}

export async function updateEntryStatus(
  executor: SqlExecutor,
  entryIds: readonly string[],
  status: EntryStatus,
): Promise<void> {
  await executor.runStatement(
    'UPDATE diaryEntry SET status = ? WHERE id IN (SELECT value FROM json_each(?))',
    [status, JSON.stringify(entryIds)],
  );
}

export async function deleteDiaryEntries(
  executor: SqlExecutor,
  entryIds: readonly string[],
): Promise<void> {
  await executor.runStatement(
    'DELETE FROM diaryEntry WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entryIds)],
  );
}
