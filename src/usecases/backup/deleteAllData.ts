import { deleteAllRows, purgeDeletedRows } from '../../database/backup/eraseDatabase';
import type { Services } from '../../services/services';
import { syncReminders, type ReminderServices } from '../reminders/syncReminders';

type DeletionServices = ReminderServices &
  Pick<Services, 'locationTracker' | 'fileTransfer' | 'onboardingFlag'>;

/**
 * Deletes every record in one transaction; a rejection changes nothing. The cleanup steps that
 * follow are independent, so one that fails does not prevent the others.
 */
export async function deleteAllData(
  services: DeletionServices,
): Promise<{ cleanupErrors: unknown[] }> {
  const { database, locationTracker, fileTransfer, onboardingFlag } = services;
  await database.runTransaction(deleteAllRows);
  const results = await Promise.allSettled([
    purgeDeletedRows(database),
    locationTracker.stopUpdates(),
    syncReminders(services),
    fileTransfer.deleteCachedFiles(),
    onboardingFlag.writeValue(false),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  return { cleanupErrors: failures.map((failure) => failure.reason) };
}
