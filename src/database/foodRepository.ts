import type { Food, FoodPortion } from '../domain/food/food';
import { insertRows } from './insertRows';
import type { SqlExecutor, SqlValue } from './sqlConnection';

type FoodRow = Omit<Food, 'portions'>;
type PortionRow = Omit<FoodPortion, 'isCustom'> & { foodId: string; isCustom: number };

const FOOD_COLUMNS = [
  'id',
  'name',
  'description',
  'emoji',
  'source',
  'remoteId',
  'baseUnit',
  'kcalPer100',
  'proteinPer100',
  'carbPer100',
  'fatPer100',
  'lastUsedAt',
] as const;
const PORTION_COLUMNS = ['foodId', 'position', 'id', 'label', 'amount', 'isCustom'] as const;

/** `clauses` is the constant SQL after `FROM food`; user input belongs in `parameters`. */
export async function selectFoods(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Food[]> {
  const foodRows = await executor.selectRows<FoodRow>(`SELECT * FROM food ${clauses}`, parameters);
  const foodsById = new Map<string, Food>(
    foodRows.map((row) => [row.id, { ...row, portions: [] }]),
  );
  const portionRows = await executor.selectRows<PortionRow>(
    `SELECT foodId, id, label, amount, isCustom FROM portion
     WHERE foodId IN (SELECT value FROM json_each(?)) ORDER BY foodId, position`,
    [JSON.stringify([...foodsById.keys()])],
  );
  for (const { foodId, id, label, amount, isCustom } of portionRows) {
    foodsById.get(foodId)?.portions.push({ id, label, amount, isCustom: isCustom === 1 });
  }
  return [...foodsById.values()];
}

export async function selectFood(executor: SqlExecutor, foodId: string): Promise<Food | null> {
  const [food] = await selectFoods(executor, 'WHERE id = ?', [foodId]);
  return food ?? null;
}

/** Sorted by name. SQLite's collations would put accented initials after Z. */
export async function selectOwnFoods(executor: SqlExecutor): Promise<Food[]> {
  const foods = await selectFoods(executor, `WHERE source = 'user'`);
  const collator = new Intl.Collator();
  return foods.sort((first, second) => collator.compare(first.name, second.name));
}

/** Stores `food` and replaces its portions. Call it in a transaction. */
export async function upsertFood(transaction: SqlExecutor, food: Food): Promise<void> {
  await insertRows(transaction, 'food', FOOD_COLUMNS, [food], { conflictColumn: 'id' });
  await transaction.runStatement('DELETE FROM portion WHERE foodId = ?', [food.id]);
  const portionRows = food.portions.map((portion, position) => ({
    ...portion,
    foodId: food.id,
    position,
    isCustom: Number(portion.isCustom),
  }));
  await insertRows(transaction, 'portion', PORTION_COLUMNS, portionRows);
}

/** `lastUsedAt` is in epoch milliseconds. The ids of deleted foods are ignored. */
export async function updateFoodsLastUsedAt(
  executor: SqlExecutor,
  foodIds: readonly string[],
  lastUsedAt: number,
): Promise<void> {
  await executor.runStatement(
    'UPDATE food SET lastUsedAt = ? WHERE id IN (SELECT value FROM json_each(?))',
    [lastUsedAt, JSON.stringify(foodIds)],
  );
}

/** Also deletes the portions of the food. Diary entries keep their snapshots. */
export async function deleteFood(executor: SqlExecutor, foodId: string): Promise<void> {
  await executor.runStatement('DELETE FROM food WHERE id = ?', [foodId]);
}
