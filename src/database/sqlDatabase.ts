import { Mutex } from 'async-mutex';
import { applyMigrations } from './migrations/applyMigrations';
import { runInTransaction, type SqlConnection, type SqlExecutor } from './sqlConnection';

const CONNECTION_PRAGMAS = 'PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON;';

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only
   * `transaction`: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction: <Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

/**
 * Creates a database that opens and migrates its one connection on first use, and again after a
 * failed attempt. One mutex covers every call, so no statement joins another caller's transaction.
 */
export function createSqlDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: readonly string[],
): SqlDatabase {
  const mutex = new Mutex();
  let sharedConnection: SqlConnection | null = null;

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    try {
      await connection.runScript(CONNECTION_PRAGMAS);
      await applyMigrations(connection, migrations);
      // This pragma writes to the file, so it follows the version check.
      await connection.runScript('PRAGMA journal_mode = WAL;');
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }

  function runExclusive<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      sharedConnection ??= await openMigratedConnection();
      return operation(sharedConnection);
    });
  }

  return {
    runScript: (sql) => runExclusive((connection) => connection.runScript(sql)),
    runStatement: (sql, parameters) =>
      runExclusive((connection) => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      runExclusive((connection) => connection.selectRows(sql, parameters)),
    runTransaction: (operation) =>
      runExclusive((connection) => runInTransaction(connection, operation)),
  };
}
