import type { SavedMeal } from '../domain/diary/savedMeal';
import { insertRows } from './insertRows';
import { decodeSnapshot, encodeSnapshot, SNAPSHOT_COLUMNS, type SnapshotRow } from './snapshotRow';
import type { SqlExecutor } from './sqlConnection';

const MEAL_COLUMNS = ['id', 'name', 'createdAt'] as const;
const ITEM_COLUMNS = ['savedMealId', 'position', ...SNAPSHOT_COLUMNS] as const;

/** Returns every saved meal with its items, in name order. */
export async function selectSavedMeals(executor: SqlExecutor): Promise<SavedMeal[]> {
  const rows = await executor.selectRows<Omit<SavedMeal, 'items'> & SnapshotRow>(
    `SELECT * FROM savedMeal JOIN savedMealItem ON savedMealId = id
     ORDER BY name COLLATE NOCASE, id, position`,
  );
  const mealsById = new Map<string, SavedMeal>();
  for (const row of rows) {
    const { id, name, createdAt } = row;
    const savedMeal = mealsById.get(id) ?? { id, name, createdAt, items: [] };
    savedMeal.items.push(decodeSnapshot(row));
    mealsById.set(id, savedMeal);
  }
  return [...mealsById.values()];
}

/** Stores new `savedMeals` with their items. Call it in a transaction. */
export async function insertSavedMeals(
  transaction: SqlExecutor,
  savedMeals: readonly SavedMeal[],
): Promise<void> {
  await insertRows(transaction, 'savedMeal', MEAL_COLUMNS, savedMeals);
  const itemRows = savedMeals.flatMap(({ id, items }) =>
    items.map((item, position) => ({ savedMealId: id, position, ...encodeSnapshot(item) })),
  );
  await insertRows(transaction, 'savedMealItem', ITEM_COLUMNS, itemRows);
}

export async function updateSavedMealName(
  executor: SqlExecutor,
  { id, name }: Pick<SavedMeal, 'id' | 'name'>,
): Promise<void> {
  await executor.runStatement('UPDATE savedMeal SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteSavedMeal(executor: SqlExecutor, savedMealId: string): Promise<void> {
  await executor.runStatement('DELETE FROM savedMeal WHERE id = ?', [savedMealId]);
}
