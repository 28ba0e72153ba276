export type SqlValue = string | number | null;

/** What a repository needs: either the database or an open transaction. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
  /** Resolves to the number of changed rows. */
  runStatement: (sql: string, parameters?: readonly SqlValue[]) => Promise<number>;
  selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}

/** A raw SQLite connection, without locking or migrations. */
export interface SqlConnection extends SqlExecutor {
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after errors such as SQLITE_FULL.
    if (await connection.isInTransaction()) await connection.runScript('ROLLBACK');
    throw error;
  }
}
