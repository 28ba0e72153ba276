import type { SqlExecutor, SqlValue } from './sqlConnection';

const MAX_PARAMETER_COUNT = 2000;

interface InsertOptions<Row> {
  /** When a row has the same value in this unique column, it is updated instead. */
  conflictColumn?: keyof Row & string;
}

/** Returns `?, ?, ?` with `count` placeholders. */
export function formatPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(', ');
}

/** Inserts the `columns` of `rows` with multi-row statements and bound parameters. */
export async function insertRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
  { conflictColumn }: InsertOptions<Record<NoInfer<Column>, SqlValue>> = {},
): Promise<void> {
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  const conflictClause = conflictColumn
    ? `ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments}`
    : '';
  const rowPlaceholders = `(${formatPlaceholders(columns.length)})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await executor.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
