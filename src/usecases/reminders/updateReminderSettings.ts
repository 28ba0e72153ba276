import { selectReminderSettings, upsertReminderSettings } from '../../database/reminderRepository';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import type { ReminderServices } from './syncReminders';

export type ReminderChanges = Partial<Omit<ReminderSettings, 'scheduledIds'>>;

/**
 * Stores `changes`. Turning reminders on asks for permission, and they stay on after a refusal, so
 * that they start as soon as the permission is granted in the system settings.
 */
export async function updateReminderSettings(
  { database, reminderScheduler }: ReminderServices,
  changes: ReminderChanges,
): Promise<void> {
  if (changes.enabled) await reminderScheduler.requestPermission();
  await database.runTransaction(async (transaction) => {
    const storedSettings = (await selectReminderSettings(transaction)) ?? DEFAULT_REMINDER_SETTINGS;
    const settings = reminderSettingsSchema.parse({ ...storedSettings, ...changes });
    await upsertReminderSettings(transaction, settings);
  });
}
