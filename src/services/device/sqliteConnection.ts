import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../database/sqlConnection';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    runScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, [...parameters])).changes,
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
