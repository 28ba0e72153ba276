import { createSeededServices, exportText, recordUnsavedRun } from '../../../test/backupSteps';
import { TEST_DATE } from '../../../test/createStorageServices';
import { selectLastExportDate } from '../../database/lastExportRepository';
import { selectTrackPoints } from '../../database/trackPointRepository';
import { MAX_BACKUP_BYTES } from '../../domain/backup/fileSize';
import { syncReminders } from '../reminders/syncReminders';
import { exportBackup, shareBackup } from './exportBackup';

test('the file name holds the date', async () => {
  const file = await exportBackup(await createSeededServices());

  expect(file.name).toBe('oatmile-2027-01-09.json');
});

test('a track point is a tuple', async () => {
  const services = await createSeededServices();

  const [activity] = JSON.parse(await exportText(services)).activities;

  const [, point] = await selectTrackPoints(services.database, activity.id);
  const { t, lat, lon, accuracyM, segment, movingMs } = point!;
  expect(JSON.parse(activity.track)[1]).toEqual([t, lat, lon, accuracyM, segment, movingMs]);
});

test('an unsaved activity is left out', async () => {
  const services = await createSeededServices();
  const expectedText = await exportText(services);

  await recordUnsavedRun(services);

  expect(await exportText(services)).toBe(expectedText);
});

test("this phone's notification identifiers are left out", async () => {
  const services = await createSeededServices();
  await syncReminders(services);

  const { reminderSettings } = JSON.parse(await exportText(services));

  expect(reminderSettings).toMatchObject({ enabled: true, scheduledIds: [] });
});

test('progress rises to 1', async () => {
  const fractions: number[] = [];

  await exportBackup(await createSeededServices(), (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions[0]).toBeLessThan(0.1);
  expect(fractions.at(-1)).toBe(1);
});

test('a file over the restore limit is refused', async () => {
  const services = await createSeededServices();
  const file = { name: 'export.json', sizeBytes: MAX_BACKUP_BYTES + 1, openShareSheet: jest.fn() };
  jest.spyOn(services.fileTransfer, 'writeJsonFile').mockResolvedValue(file);

  await expect(exportBackup(services)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('sharing stores the export date', async () => {
  const services = await createSeededServices();

  await shareBackup(services, await exportBackup(services));

  expect(await selectLastExportDate(services.database)).toBe(TEST_DATE);
});

test('a failed share stores no export date', async () => {
  const services = await createSeededServices();
  const file = await exportBackup(services);
  jest.spyOn(file, 'openShareSheet').mockRejectedValue(new Error('No share target'));

  await expect(shareBackup(services, file)).rejects.toThrow('No share target');

  expect(await selectLastExportDate(services.database)).toBeNull();
});
