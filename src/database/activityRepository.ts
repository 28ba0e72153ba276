import type { LocalDate } from '../domain/dates/localDate';
import { activitySchema, type Activity, type SavedActivity } from '../domain/tracking/activity';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

const ACTIVITY_COLUMNS = activitySchema.keyof().options;
const SELECT_ACTIVITIES = `SELECT ${ACTIVITY_COLUMNS.join(', ')} FROM activity`;

export function insertActivities(
  executor: SqlExecutor,
  activities: readonly Activity[],
): Promise<void> {
  return insertRows(executor, 'activity', ACTIVITY_COLUMNS, activities);
}

/** Returns the one activity that is not saved, or null. */
export async function selectActiveActivity(executor: SqlExecutor): Promise<Activity | null> {
  const [activity] = await executor.selectRows<Activity>(
    `${SELECT_ACTIVITIES} WHERE state IN ('recording', 'paused', 'finished')`,
  );
  return activity ?? null;
}

/** Returns every saved activity, oldest first. */
export function selectSavedActivities(executor: SqlExecutor): Promise<SavedActivity[]> {
  return executor.selectRows(`${SELECT_ACTIVITIES} WHERE state = 'saved' ORDER BY date, startedAt`);
}

/** Returns the date of each of the last `activityCount` saved activities up to `endDate`. */
export async function selectActivityDates(
  executor: SqlExecutor,
  endDate: LocalDate,
  activityCount: number,
): Promise<LocalDate[]> {
  const rows = await executor.selectRows<{ date: LocalDate }>(
    `SELECT date FROM activity WHERE state = 'saved' AND date <= ? ORDER BY date DESC LIMIT ?`,
    [endDate, activityCount],
  );
  return rows.map((row) => row.date);
}

/** Returns the saved activities from `startDate` to `endDate`, newest first. */
export function selectActivitiesInRange(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<SavedActivity[]> {
  return executor.selectRows(
    `${SELECT_ACTIVITIES} WHERE state = 'saved' AND date BETWEEN ? AND ?
     ORDER BY date DESC, startedAt DESC`,
    [startDate, endDate],
  );
}

export async function selectActivity(executor: SqlExecutor, id: string): Promise<Activity | null> {
  const [activity] = await executor.selectRows<Activity>(`${SELECT_ACTIVITIES} WHERE id = ?`, [id]);
  return activity ?? null;
}

export async function updateActivity(
  executor: SqlExecutor,
  id: string,
  changes: Partial<Activity>,
): Promise<void> {
  const columns = ACTIVITY_COLUMNS.filter((column) => column in changes);
  await executor.runStatement(
    `UPDATE activity SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...columns.map((column) => changes[column] ?? null), id],
  );
}

/** Also deletes the activity's track points and recording state. */
export async function deleteActivity(executor: SqlExecutor, id: string): Promise<void> {
  await executor.runStatement('DELETE FROM activity WHERE id = ?', [id]);
}
