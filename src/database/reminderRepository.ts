import {
  reminderSettingsSchema,
  type ReminderSettings,
} from '../domain/reminders/reminderSettings';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

interface SettingsRow extends Omit<ReminderSettings, 'enabled' | 'scheduledIds'> {
  enabled: number;
  /** A JSON array. */
  scheduledIds: string;
}

const SETTINGS_ROW_ID = 1;
const SETTINGS_COLUMNS = ['id', ...reminderSettingsSchema.keyof().options] as const;

/** Returns null until the user first changes a reminder setting. */
export async function selectReminderSettings(
  executor: SqlExecutor,
): Promise<ReminderSettings | null> {
  const [row] = await executor.selectRows<SettingsRow>(
    'SELECT enabled, intervalMin, startTime, endTime, scheduledIds FROM reminderSettings',
  );
  if (row === undefined) return null;
  return { ...row, enabled: row.enabled === 1, scheduledIds: JSON.parse(row.scheduledIds) };
}

export function upsertReminderSettings(
  executor: SqlExecutor,
  settings: ReminderSettings,
): Promise<void> {
  const row = {
    ...settings,
    id: SETTINGS_ROW_ID,
    enabled: Number(settings.enabled),
    scheduledIds: JSON.stringify(settings.scheduledIds),
  };
  return insertRows(executor, 'reminderSettings', SETTINGS_COLUMNS, [row], {
    conflictColumn: 'id',
  });
}

/** Changes nothing when there is no settings row. */
export async function updateScheduledIds(
  executor: SqlExecutor,
  scheduledIds: readonly string[],
): Promise<void> {
  await executor.runStatement('UPDATE reminderSettings SET scheduledIds = ?', [
    JSON.stringify(scheduledIds),
  ]);
}
