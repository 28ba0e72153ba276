import {
  createSeededServices,
  exportText,
  recordUnsavedRun,
  restoreText,
} from '../../../test/backupSteps';
import { captureConsole } from '../../../test/captureConsole';
import { seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { createTestServices } from '../../../test/createTestServices';
import { readDatabaseSnapshot } from '../../../test/databaseSnapshot';
import { createPickedFile } from '../../../test/fakes/FakeFileTransfer';
import { selectLastExportDate } from '../../database/lastExportRepository';
import { syncReminders } from '../reminders/syncReminders';
import { restoreBackup } from './restoreBackup';

let backupText: string;

beforeAll(async () => {
  backupText = await exportText(await createSeededServices());
});

test('a restore replaces the existing records', async () => {
  const services = await createSeededServices(10);

  await restoreText(services, backupText);

  expect(await exportText(services)).toBe(backupText);
});

test('restoring the same file twice gives the same rows', async () => {
  const services = createTestServices();
  await restoreText(services, backupText);
  const expectedSnapshot = await readDatabaseSnapshot(services.database);

  await restoreText(services, backupText);

  expect(await readDatabaseSnapshot(services.database)).toEqual(expectedSnapshot);
});

test('a truncated file changes nothing', async () => {
  const services = await createSeededServices(10);
  const expectedSnapshot = await readDatabaseSnapshot(services.database);

  const restoration = restoreText(services, backupText.slice(0, -100));

  await expect(restoration).rejects.toMatchObject({ reason: 'truncated' });
  expect(await readDatabaseSnapshot(services.database)).toEqual(expectedSnapshot);
});

test('cancelling halfway changes nothing', async () => {
  const services = await createSeededServices(10);
  const expectedSnapshot = await readDatabaseSnapshot(services.database);
  const file = createPickedFile('export.json', backupText, 1000);

  const restoration = restoreBackup(services, file, (fraction) => {
    if (fraction > 0.5) throw new Error('Cancelled');
  });

  await expect(restoration).rejects.toThrow('Cancelled');
  expect(await readDatabaseSnapshot(services.database)).toEqual(expectedSnapshot);
});

test('a restore is refused during a recording', async () => {
  const services = await createSeededServices();
  await recordUnsavedRun(services);

  const restoration = restoreText(services, backupText);

  await expect(restoration).rejects.toMatchObject({ reason: 'activeRecording' });
});

test("the file's date becomes the last export date", async () => {
  const services = createTestServices();
  services.clock.setTime('2027-03-01T09:00');

  await restoreText(services, backupText);

  expect(await selectLastExportDate(services.database)).toBe(TEST_DATE);
});

test('reminders are scheduled on a phone that has not been asked for permission', async () => {
  const services = createTestServices('undetermined');

  await restoreText(services, backupText);

  expect(services.reminderScheduler.listTriggerTimes(TEST_DATE)).toHaveLength(13);
});

test('a file without reminders cancels the pending ones', async () => {
  const services = await createSeededServices();
  await syncReminders(services);

  await restoreText(services, await exportText(await seedProfile(createTestServices())));

  expect(services.reminderScheduler.pendingRequests.size).toBe(0);
});

test('a scheduler failure does not fail the restore', async () => {
  captureConsole('warn');
  const services = createTestServices();
  jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValue(new Error('Alarm limit'));

  await restoreText(services, backupText);

  expect(await exportText(services)).toBe(backupText);
});
