import type { SqlExecutor } from '../src/database/sqlConnection';

/** Returns the rows of every table as sorted JSON strings, keyed by table name. */
export async function readDatabaseSnapshot(executor: SqlExecutor) {
  const tables = await executor.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
  );
  const snapshot: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await executor.selectRows(`SELECT * FROM ${name}`);
    snapshot[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return snapshot;
}

export async function listEmptyTables(executor: SqlExecutor) {
  const snapshot = await readDatabaseSnapshot(executor);
  return Object.keys(snapshot).filter((name) => snapshot[name]!.length === 0);
}

export async function readAllRows(executor: SqlExecutor) {
  return Object.values(await readDatabaseSnapshot(executor)).flat();
}
