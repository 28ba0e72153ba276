import { openNodeConnection } from '../../../test/createTestDatabase';
import { applyMigrations, NewerDatabaseError } from './applyMigrations';

const VERSION_1 = "CREATE TABLE item (name TEXT); INSERT INTO item VALUES ('first')";
const VERSION_2 = "INSERT INTO item VALUES ('second')";

test('applyMigrations runs only the scripts after the stored version', async () => {
  const connection = await openNodeConnection();
  await applyMigrations(connection, [VERSION_1]);

  await applyMigrations(connection, [VERSION_1, VERSION_2]);

  expect(await connection.selectRows('SELECT name FROM item')).toEqual([
    { name: 'first' },
    { name: 'second' },
  ]);
});

test('a failed script leaves the data and version of the previous script', async () => {
  const connection = await openNodeConnection();

  await expect(applyMigrations(connection, [VERSION_1, `${VERSION_2}; INVALID`])).rejects.toThrow();

  expect(await connection.selectRows('SELECT * FROM item, pragma_user_version')).toEqual([
    { name: 'first', user_version: 1 },
  ]);
});

test('applyMigrations refuses a database from a newer version', async () => {
  const connection = await openNodeConnection();
  await applyMigrations(connection, [VERSION_1, VERSION_2]);

  await expect(applyMigrations(connection, [VERSION_1])).rejects.toThrow(NewerDatabaseError);
});
