import type { LocalDate } from '../domain/dates/localDate';
import type { Nutrients } from '../domain/nutrition/nutrients';
import { dailyTargetsSchema, type DailyTargets } from '../domain/nutrition/targets';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const TARGETS_COLUMNS = dailyTargetsSchema.keyof().options;

/** Returns the targets in effect on `date`. Dates before the first record use that record. */
export async function selectTargets(executor: SqlExecutor, date: LocalDate): Promise<Nutrients> {
  const [targets] = await executor.selectRows<Nutrients>(
    `SELECT kcal, proteinG, carbG, fatG FROM dailyTargets
     WHERE effectiveDate = coalesce(
       (SELECT max(effectiveDate) FROM dailyTargets WHERE effectiveDate <= ?),
       (SELECT min(effectiveDate) FROM dailyTargets))`,
    [date],
  );
  if (targets === undefined) throw new Error(`Table dailyTargets has no row for date ${date}`);
  return targets;
}

export function upsertTargets(
  executor: SqlExecutor,
  records: readonly DailyTargets[],
): Promise<void> {
  return insertRows(executor, 'dailyTargets', TARGETS_COLUMNS, records, {
    conflictColumn: 'effectiveDate',
  });
}

export async function deleteTargetsFrom(executor: SqlExecutor, date: LocalDate): Promise<void> {
  await executor.runStatement('DELETE FROM dailyTargets WHERE effectiveDate >= ?', [date]);
}
