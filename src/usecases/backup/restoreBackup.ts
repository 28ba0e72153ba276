import { selectActiveActivity } from '../../database/activityRepository';
import { insertBatch } from '../../database/backup/collectionStores';
import { deleteAllRows } from '../../database/backup/eraseDatabase';
import { upsertLastExportDate } from '../../database/lastExportRepository';
import { upsertProfile } from '../../database/profileRepository';
import { upsertReminderSettings } from '../../database/reminderRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import { BackupError } from '../../domain/backup/backupError';
import type { BackupHeader } from '../../domain/backup/backupFormat';
import type { PickedFile } from '../../services/fileTransfer';
import { syncReminders, type ReminderServices } from '../reminders/syncReminders';
import type { ProgressListener } from './progressListener';
import { readBackup } from './readBackup';

async function replaceRecords(
  transaction: SqlExecutor,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BackupHeader> {
  const activity = await selectActiveActivity(transaction);
  if (activity !== null) {
    throw new BackupError('activeRecording', `Activity ${activity.id} has state ${activity.state}`);
  }
  await deleteAllRows(transaction);
  const header = await readBackup(file, onProgress, (batch) => insertBatch(transaction, batch));
  await upsertProfile(transaction, header.profile);
  if (header.reminderSettings !== null) {
    await upsertReminderSettings(transaction, header.reminderSettings);
  }
  await upsertLastExportDate(transaction, header.exportDate);
  return header;
}

async function rescheduleReminders(
  services: ReminderServices,
  header: BackupHeader,
): Promise<void> {
  // A new phone has not been asked for the notification permission yet.
  if (header.reminderSettings?.enabled) await services.reminderScheduler.requestPermission();
  await syncReminders(services, { shouldRescheduleAll: true });
}

/** Replaces every record with those of `file` in one transaction. A rejection changes nothing. */
export async function restoreBackup(
  services: ReminderServices,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<void> {
  const header = await services.database.runTransaction((transaction) =>
    replaceRecords(transaction, file, onProgress),
  );
  // The records are committed, and the next launch or foreground synchronizes reminders again.
  await rescheduleReminders(services, header).catch((error: unknown) =>
    console.warn('Rescheduling reminders after a restore failed', error),
  );
}
