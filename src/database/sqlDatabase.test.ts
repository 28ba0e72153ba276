import { createTestDatabase, openNodeConnection } from '../../test/createTestDatabase';
import { createSqlDatabase } from './sqlDatabase';

const MIGRATIONS = ['CREATE TABLE item (name TEXT UNIQUE)'];
const INSERT_ITEM = 'INSERT INTO item VALUES (?)';

test('a rollback keeps a statement that was issued during the transaction', async () => {
  const database = createTestDatabase(MIGRATIONS);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_ITEM, ['rolled back']);
      throw new Error('simulated failure');
    }),
    database.runStatement(INSERT_ITEM, ['concurrent']),
  ]);

  expect(await database.selectRows('SELECT name FROM item')).toEqual([{ name: 'concurrent' }]);
});

test('runTransaction rejects with the original error after an automatic rollback', async () => {
  const result = createTestDatabase(MIGRATIONS).runTransaction((transaction) =>
    transaction.runStatement("INSERT OR ROLLBACK INTO item VALUES ('a'), ('a')"),
  );

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});

test('the call after a failed open opens the connection again', async () => {
  const openConnection = jest.fn(() => openNodeConnection());
  openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  const database = createSqlDatabase(openConnection, MIGRATIONS);
  await expect(database.selectRows('SELECT * FROM item')).rejects.toThrow('SQLITE_CANTOPEN');

  expect(await database.selectRows('SELECT * FROM item')).toEqual([]);
});

test('foreign keys are enforced', async () => {
  const rows = await createTestDatabase(MIGRATIONS).selectRows('PRAGMA foreign_keys');
  expect(rows).toEqual([{ foreign_keys: 1 }]);
});
