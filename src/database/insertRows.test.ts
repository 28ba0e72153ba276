import { createTestDatabase } from '../../test/createTestDatabase';
import { insertRows } from './insertRows';

const MIGRATIONS = ['CREATE TABLE item (id INTEGER PRIMARY KEY, name TEXT)'];
const COLUMNS = ['id', 'name'] as const;

test("insertRows stores more values than SQLite's parameter limit", async () => {
  const database = createTestDatabase(MIGRATIONS);
  const rows = Array.from({ length: 20_000 }, (_, id) => ({ id, name: 'item' }));

  await insertRows(database, 'item', COLUMNS, rows);

  expect(await database.selectRows('SELECT count(*) AS rowCount FROM item')).toEqual([
    { rowCount: 20_000 },
  ]);
});

test('insertRows stores SQL syntax as text', async () => {
  const database = createTestDatabase(MIGRATIONS);
  const row = { id: 1, name: `O'Brien's "pie"); --` };

  await insertRows(database, 'item', COLUMNS, [row]);

  expect(await database.selectRows('SELECT * FROM item')).toEqual([row]);
});

test('insertRows updates the row with the same conflictColumn value', async () => {
  const database = createTestDatabase(MIGRATIONS);
  await insertRows(database, 'item', COLUMNS, [{ id: 1, name: 'old' }]);

  await insertRows(database, 'item', COLUMNS, [{ id: 1, name: 'new' }], { conflictColumn: 'id' });

  expect(await database.selectRows('SELECT name FROM item')).toEqual([{ name: 'new' }]);
});
