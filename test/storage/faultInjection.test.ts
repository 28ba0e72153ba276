import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { applyMigrations } from '../../src/database/migrations/applyMigrations';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import type { SqlConnection } from '../../src/database/sqlConnection';
import { createSqlDatabase } from '../../src/database/sqlDatabase';
import { captureConsole } from '../captureConsole';
import { openNodeConnection } from '../createTestDatabase';
import { createTestServices } from '../createTestServices';
import { readDatabaseSnapshot } from '../databaseSnapshot';
import { FaultInjector } from '../FaultInjector';
import { WRITE_CASES } from './multiStatementWrites';

/** BEGIN, two statements and COMMIT. */
const MIN_STATEMENT_COUNT = 4;

/** Puts a new database in its old state, and returns the write to run on it. */
type WritePreparer = (connection: SqlConnection) => Promise<() => Promise<unknown>>;

async function readState(connection: SqlConnection) {
  const version = await connection.selectRows('PRAGMA user_version');
  return { version, tables: await readDatabaseSnapshot(connection) };
}

async function runWithFault(prepareWrite: WritePreparer, statementIndex: number) {
  const connection = await openNodeConnection();
  const injector = new FaultInjector(connection);
  const runWrite = await prepareWrite(injector.connection);
  const initialState = await readState(connection);
  injector.failStatement(statementIndex);
  const [{ status }] = await Promise.allSettled([runWrite()]);
  const isInTransaction = await connection.isInTransaction();
  const finalState = await readState(connection);
  await connection.close();
  return { hasFailed: injector.hasFailed, status, isInTransaction, initialState, finalState };
}

/** Fails each statement in turn: a rejected write leaves the old state, a resolved one the new. */
async function expectAtomicWrite(prepareWrite: WritePreparer) {
  const { initialState: oldState, finalState: newState } = await runWithFault(
    prepareWrite,
    Infinity,
  );
  expect(newState).not.toEqual(oldState);

  let statementIndex = 0;
  let outcome = await runWithFault(prepareWrite, statementIndex);
  while (outcome.hasFailed) {
    expect(outcome.finalState).toEqual(outcome.status === 'rejected' ? oldState : newState);
    expect(outcome.isInTransaction).toBe(false);
    statementIndex += 1;
    outcome = await runWithFault(prepareWrite, statementIndex);
  }
  expect(statementIndex).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
}

/** Ids are sequential, so that every run of a write produces the same rows. */
function createRepeatableServices(connection: SqlConnection) {
  let idCount = 0;
  const database = createSqlDatabase(async () => connection, MIGRATIONS);
  const host = { ...createTestServices(), database, generateId: () => `id-${idCount++}` };
  const services = createFakeServices(host, 'granted');
  services.locationTracker.isPlaybackAutomatic = false;
  // Notification identifiers and an activity's step count are stored by separate, optional writes.
  services.reminderScheduler.setPermission('denied');
  services.stepCounter.access = 'denied';
  return services;
}

// A restore and a finished recording log a fault that occurs after their commit.
beforeEach(() => void captureConsole('warn'));

test.each(WRITE_CASES)('$name is atomic', ({ seedDatabase, runWrite }) =>
  expectAtomicWrite(async (connection) => {
    const services = createRepeatableServices(connection);
    // The first statement runs the migrations, which are not part of the write.
    await services.database.selectRows('SELECT 1');
    await seedDatabase?.(services);
    return () => runWrite(services);
  }),
);

test.each(MIGRATIONS.map((_, index) => index + 1))('migration %d is atomic', (version) =>
  expectAtomicWrite(async (connection) => {
    await applyMigrations(connection, MIGRATIONS.slice(0, version - 1));
    return () => applyMigrations(connection, MIGRATIONS.slice(0, version));
  }),
);
