import { addDays, type LocalDate } from '../domain/dates/localDate';
import type { Meal } from '../domain/diary/meal';
import type { Food } from '../domain/food/food';
import type { LoggedServing } from '../domain/search/loggedServing';
import { selectFoods } from './foodRepository';
import type { SqlExecutor } from './sqlConnection';

const USUAL_WINDOW_DAY_COUNT = 60;
/** An entry of this age counts half as much as one from today. */
const USUAL_HALF_WEIGHT_DAY_COUNT = 7;
/** Excludes a food whose only entry was undone or deleted. */
const HAS_ENTRY_CONDITION = 'EXISTS (SELECT 1 FROM diaryEntry WHERE foodId = food.id)';
const LOGGED_SERVING_COLUMNS = 'foodId, portionId, portionLabel, portionAmount, quantity, baseUnit';

/** Returns how many rows the connection has written. It increases with every write. */
export async function selectChangeCount(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.selectRows<{ changeCount: number }>(
    'SELECT total_changes() AS changeCount',
  );
  return row?.changeCount ?? 0;
}

/** Returns own foods and the catalog foods with an own portion, the most recently used first. */
export function selectCustomizedFoods(executor: SqlExecutor): Promise<Food[]> {
  return selectFoods(
    executor,
    `WHERE source = 'user' OR id IN (SELECT foodId FROM portion WHERE isCustom)
     ORDER BY lastUsedAt DESC`,
  );
}

/** Returns the catalog ids of the `limit` most recently used catalog foods. */
export async function selectUsedCatalogIds(
  executor: SqlExecutor,
  limit: number,
): Promise<string[]> {
  const rows = await executor.selectRows<{ remoteId: string }>(
    `SELECT remoteId FROM food WHERE source = 'online' AND ${HAS_ENTRY_CONDITION}
     ORDER BY lastUsedAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => row.remoteId);
}

export async function selectFoodsById(
  executor: SqlExecutor,
  foodIds: readonly string[],
): Promise<Map<string, Food>> {
  const foods = await selectFoods(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(foodIds),
  ]);
  return new Map(foods.map((food) => [food.id, food]));
}

/** Returns the own foods that correct the catalog foods with `catalogIds`. */
export function selectCorrectedFoods(
  executor: SqlExecutor,
  catalogIds: readonly string[],
): Promise<Food[]> {
  return selectFoods(
    executor,
    `WHERE source = 'user' AND remoteId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(catalogIds)],
  );
}

export function selectRecentFoods(executor: SqlExecutor, limit: number): Promise<Food[]> {
  return selectFoods(executor, `WHERE ${HAS_ENTRY_CONDITION} ORDER BY lastUsedAt DESC LIMIT ?`, [
    limit,
  ]);
}

/** Returns the serving of the latest entry of each of `foodIds`, by food id. */
export async function selectLastServings(
  executor: SqlExecutor,
  foodIds: readonly string[],
): Promise<Map<string, LoggedServing>> {
  const servings = await executor.selectRows<LoggedServing>(
    `SELECT ${LOGGED_SERVING_COLUMNS} FROM json_each(?) CROSS JOIN diaryEntry
     ON diaryEntry.rowid = (
       SELECT rowid FROM diaryEntry WHERE foodId = value ORDER BY createdAt DESC LIMIT 1)`,
    [JSON.stringify(foodIds)],
  );
  return new Map(servings.map((serving) => [serving.foodId, serving]));
}

/** Returns the latest serving at `meal` of the foods that are most often and lately eaten at it. */
export function selectUsualServings(
  executor: SqlExecutor,
  meal: Meal,
  today: LocalDate,
  limit: number,
): Promise<LoggedServing[]> {
  // SQLite takes the other columns from the row that has max(createdAt).
  return executor.selectRows(
    `SELECT ${LOGGED_SERVING_COLUMNS}, max(createdAt) AS lastCreatedAt
     FROM diaryEntry INDEXED BY diaryEntryByDate
     WHERE date BETWEEN ? AND ? AND meal = ? AND foodId IN (SELECT id FROM food)
     GROUP BY foodId
     ORDER BY sum(1.0 / (julianday(?) - julianday(date) + ?)) DESC, lastCreatedAt DESC
     LIMIT ?`,
    [
      addDays(today, -USUAL_WINDOW_DAY_COUNT),
      today,
      meal,
      today,
      USUAL_HALF_WEIGHT_DAY_COUNT,
      limit,
    ],
  );
}
