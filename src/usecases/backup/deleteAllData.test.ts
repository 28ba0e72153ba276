import { readFileSync } from 'node:fs';
import path from 'node:path';
import { seedHistory } from '../../../dev/scenarios/seedHistory';
import { createSeededServices, exportText, recordUnsavedRun } from '../../../test/backupSteps';
import { openNodeConnection } from '../../../test/createTestDatabase';
import { createTestServices } from '../../../test/createTestServices';
import { listEmptyTables, readAllRows } from '../../../test/databaseSnapshot';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { MIGRATIONS } from '../../database/migrations/migrations';
import { createSqlDatabase } from '../../database/sqlDatabase';
import { syncReminders } from '../reminders/syncReminders';
import { deleteAllData } from './deleteAllData';

test('every table is emptied', async () => {
  const services = await createSeededServices();
  await exportText(services);
  await recordUnsavedRun(services);
  expect(await listEmptyTables(services.database)).toEqual([]);

  await deleteAllData(services);

  expect(await readAllRows(services.database)).toEqual([]);
});

test('no record remains in the bytes of the database file or its WAL', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'records.db');
  const connection = await openNodeConnection(filePath);
  // This SQLite build has no shared memory, and supports WAL only with an exclusive lock.
  await connection.runScript('PRAGMA locking_mode = EXCLUSIVE');
  const database = createSqlDatabase(async () => connection, MIGRATIONS);
  const services = { ...createTestServices(), database };
  await seedHistory(services, 30);
  await database.runScript('PRAGMA wal_checkpoint(PASSIVE)');
  const listFilesWithDates = () =>
    [filePath, `${filePath}-wal`].filter((file) => readFileSync(file).includes('2027-01-0'));
  expect(listFilesWithDates()).toHaveLength(2);

  await deleteAllData(services);

  expect(listFilesWithDates()).toEqual([]);
  await connection.close();
});

test('location updates stop', async () => {
  const services = await createSeededServices();
  await recordUnsavedRun(services);

  await deleteAllData(services);

  expect(services.locationTracker.isUpdating).toBe(false);
});

test('reminders are cancelled', async () => {
  const services = await createSeededServices();
  await syncReminders(services);

  await deleteAllData(services);

  expect(services.reminderScheduler.pendingRequests.size).toBe(0);
});

test('the cached export is deleted', async () => {
  const services = await createSeededServices();
  await exportText(services);

  await deleteAllData(services);

  expect(services.fileTransfer.cachedFile).toBeNull();
});

test('the onboarding flag is cleared', async () => {
  const services = await createSeededServices();
  await services.onboardingFlag.writeValue(true);

  await deleteAllData(services);

  expect(services.onboardingFlag.isComplete).toBe(false);
});

test('a failed cleanup step is reported and does not prevent the others', async () => {
  const services = await createSeededServices();
  await exportText(services);
  const error = new Error('Location service is unavailable');
  jest.spyOn(services.locationTracker, 'stopUpdates').mockRejectedValue(error);

  const { cleanupErrors } = await deleteAllData(services);

  expect(cleanupErrors).toEqual([error]);
  expect(services.fileTransfer.cachedFile).toBeNull();
});
