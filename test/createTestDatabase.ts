import { Database } from 'node-sqlite3-wasm';
import { MIGRATIONS } from '../src/database/migrations/migrations';
import type { SqlConnection, SqlValue } from '../src/database/sqlConnection';
import { createSqlDatabase, type SqlDatabase } from '../src/database/sqlDatabase';

/** Opens real SQLite under Node, in memory unless `filePath` is given. */
export async function openNodeConnection(filePath?: string): Promise<SqlConnection> {
  const database = new Database(filePath);
  return {
    runScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) => database.run(sql, [...parameters]).changes,
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.all(sql, [...parameters]) as Row[],
    isInTransaction: async () => database.inTransaction,
    close: async () => database.close(),
  };
}

export function createTestDatabase(migrations: readonly string[] = MIGRATIONS): SqlDatabase {
  return createSqlDatabase(() => openNodeConnection(), migrations);
}
