import { Mutex } from 'async-mutex';
import type { FoodCatalog } from '../../database/catalog/foodCatalog';
import {
  selectChangeCount,
  selectCustomizedFoods,
  selectLastServings,
  selectUsedCatalogIds,
} from '../../database/foodHistoryRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import type { LoggedServing } from '../../domain/search/loggedServing';
import { createPersonalFoods, type PersonalFoods } from '../../domain/search/personalFoods';

const HISTORY_FOOD_COUNT = 300;

export interface PersonalIndex extends PersonalFoods {
  /** By food id. */
  lastServings: ReadonlyMap<string, LoggedServing>;
}

async function buildPersonalIndex(
  database: SqlExecutor,
  catalog: FoodCatalog,
): Promise<PersonalIndex> {
  const customizedFoods = await selectCustomizedFoods(database);
  const usedIds = await selectUsedCatalogIds(database, HISTORY_FOOD_COUNT);
  const customizedIds = customizedFoods.flatMap((food) => food.remoteId ?? []);
  const candidates = await catalog.findFoodsById([...new Set([...usedIds, ...customizedIds])]);
  const personalFoods = createPersonalFoods(customizedFoods, candidates);
  const foodIds = [...personalFoods.ownFoods, ...personalFoods.historyFoods].map(
    ({ food }) => food.id,
  );
  return { ...personalFoods, lastServings: await selectLastServings(database, foodIds) };
}

/**
 * Returns a reader that keeps the user's foods in memory and rebuilds them after any write to
 * `database`, so that the cost of a keystroke does not grow with the history.
 */
export function createPersonalIndexReader(
  database: SqlExecutor,
  catalog: FoodCatalog,
): () => Promise<PersonalIndex> {
  let cache: { changeCount: number; index: PersonalIndex } | null = null;
  // Keystrokes that arrive during a rebuild wait for it instead of starting their own.
  const mutex = new Mutex();
  return () =>
    mutex.runExclusive(async () => {
      const changeCount = await selectChangeCount(database);
      if (cache?.changeCount !== changeCount) {
        cache = { changeCount, index: await buildPersonalIndex(database, catalog) };
      }
      return cache.index;
    });
}
