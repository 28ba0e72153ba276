import type { LocalDate } from '../domain/dates/localDate';
import { dailyStepsSchema, type DailySteps } from '../domain/steps/dailySteps';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const STEPS_COLUMNS = dailyStepsSchema.keyof().options;

/** Returns the records from `startDate` to `endDate` inclusive. A day without a count has none. */
export function selectDailySteps(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailySteps[]> {
  return executor.selectRows<DailySteps>(
    'SELECT date, steps, source FROM dailySteps WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
}

/** Replaces any stored record with the same date. */
export function upsertDailySteps(
  executor: SqlExecutor,
  records: readonly DailySteps[],
): Promise<void> {
  return insertRows(executor, 'dailySteps', STEPS_COLUMNS, records, { conflictColumn: 'date' });
}

/**
 * Adds `stepCount` to the `live` count of `date`. Changes nothing when `date` has a `history`
 * record, or when all data was just deleted.
 */
export async function addLiveSteps(
  executor: SqlExecutor,
  date: LocalDate,
  stepCount: number,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO dailySteps (date, steps, source)
     SELECT ?, ?, 'live' WHERE EXISTS (SELECT 1 FROM profile)
     ON CONFLICT (date) DO UPDATE SET steps = steps + excluded.steps WHERE source = 'live'`,
    [date, stepCount],
  );
}
