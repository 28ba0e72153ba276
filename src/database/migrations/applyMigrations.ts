import { runInTransaction, type SqlConnection } from '../sqlConnection';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Runs the scripts after the stored `user_version`, each in one transaction with its version. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (const [index, script] of migrations.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await runInTransaction(connection, async (transaction) => {
      await transaction.runScript(script);
      await transaction.runScript(`PRAGMA user_version = ${version}`);
    });
  }
}
