import type { SqlExecutor } from '../sqlConnection';
import type { SqlDatabase } from '../sqlDatabase';

/** Empties every table in the schema, so a new table cannot be missed. Call it in a transaction. */
export async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  // Reverse creation order empties child tables first, which avoids row-by-row cascades.
  const tables = await transaction.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC`,
  );
  for (const { name } of tables) await transaction.runStatement(`DELETE FROM "${name}"`);
}

/** Removes the bytes of deleted rows, which remain in free pages and in the write-ahead log. */
export async function purgeDeletedRows(database: SqlDatabase): Promise<void> {
  await database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
