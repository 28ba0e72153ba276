import type { SqlExecutor } from './sqlConnection';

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
