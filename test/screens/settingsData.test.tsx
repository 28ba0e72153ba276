import { act, screen } from '@testing-library/react-native';
import { useSelectedDateStore } from '../../src/stores/selectedDateStore';
import { recordUnsavedRun } from '../backupSteps';
import { captureConsole } from '../captureConsole';
import { TEST_DATE } from '../createStorageServices';
import { createTestServices, type TestServices } from '../createTestServices';
import { readAllRows } from '../databaseSnapshot';
import { renderToday } from '../diarySteps';
import { createPickedFile } from '../fakes/FakeFileTransfer';
import exportFixture from '../fixtures/export-v1.json';
import { answerQuestions } from '../onboardingSteps';
import { advanceTimers, pressButton, renderApp } from '../renderApp';
import { createEntry } from '../sampleEntries';
import { chooseRestoreFile, confirmDeleteAllData, renderSettings } from '../settingsSteps';

/** Holds 155 kcal of food on `TEST_DATE`. */
const BACKUP_TEXT = JSON.stringify(exportFixture);
const CHUNK_DELAY_MS = 1000;

/** Restores a file that arrives in two delayed chunks, and returns after the first. */
async function startSlowRestore(services: TestServices) {
  const chunkSizeBytes = Math.ceil(Buffer.byteLength(BACKUP_TEXT) / 2);
  const file = createPickedFile('oatmile.json', BACKUP_TEXT, chunkSizeBytes);
  async function* readChunks() {
    for await (const chunk of file.readChunks()) {
      await new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MS));
      yield chunk;
    }
  }
  jest.spyOn(services.fileTransfer, 'pickFile').mockResolvedValue({ ...file, readChunks });
  await chooseRestoreFile(services, BACKUP_TEXT);
  await advanceTimers(2 * CHUNK_DELAY_MS);
  await pressButton('Restore this export');
  await pressButton('Replace my data');
  await advanceTimers(CHUNK_DELAY_MS);
}

describe('export', () => {
  test('shares one file', async () => {
    const { fileTransfer } = await renderSettings();
    await pressButton('Export data, No export yet');

    await pressButton('Export and share');

    expect(fileTransfer.sharedFiles).toMatchObject([{ name: 'oatmile-2027-01-09.json' }]);
  });

  test('leaves its date in Settings', async () => {
    const { clock } = await renderSettings();
    await pressButton(/^Export data/);
    await pressButton('Export and share');

    clock.setTime('2027-01-20T09:00');
    await advanceTimers(1000);
    await pressButton('Back');

    expect(screen.getByText('Last export: 9 Jan 2027')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    captureConsole('error');
    const { fileTransfer } = await renderSettings();
    jest.spyOn(fileTransfer, 'writeJsonFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton(/^Export data/);

    await pressButton('Export and share');

    expect(screen.getByText('The export didn’t finish')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('from the welcome screen opens Today with the records', async () => {
    await chooseRestoreFile(await renderApp(createTestServices()), BACKUP_TEXT);

    await pressButton('Restore this export');

    expect(screen.getByLabelText('Food: 155 kcal')).toBeOnTheScreen();
  });

  test('from Settings replaces what Today had cached', async () => {
    await chooseRestoreFile(await renderSettings(), BACKUP_TEXT);

    await pressButton('Restore this export');
    await pressButton('Replace my data');

    expect(screen.getByLabelText('Food: 155 kcal')).toBeOnTheScreen();
  });

  test('shows what the file holds', async () => {
    await chooseRestoreFile(await renderApp(createTestServices()), BACKUP_TEXT);

    expect(screen.getByText('Exported on 9 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Diary entries: 2')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is declined', async () => {
    const services = await renderSettings();
    const expectedRows = await readAllRows(services.database);
    await chooseRestoreFile(services, BACKUP_TEXT);

    await pressButton('Restore this export');
    await pressButton('Cancel');

    expect(await readAllRows(services.database)).toEqual(expectedRows);
  });

  test.each([
    ['This file is incomplete', BACKUP_TEXT.slice(0, -50)],
    ['This isn’t an Oatmile export', 'Date,Weight'],
    ['This export needs a newer Oatmile', JSON.stringify({ ...exportFixture, version: 99 })],
    [/profile\.heightCm/, BACKUP_TEXT.replace('"heightCm":165', '"heightCm":1.65')],
  ])('refuses a bad file with %s', async (expectedText, fileText) => {
    await chooseRestoreFile(await renderApp(createTestServices()), fileText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    await startSlowRestore(await renderSettings());

    expect(screen.getByLabelText('Restoring your data')).toHaveAccessibilityValue({ now: 50 });
  });

  test.each(['Cancel', 'Back'])('is rolled back by %s halfway', async (buttonName) => {
    const services = await renderSettings();
    const expectedRows = await readAllRows(services.database);
    await startSlowRestore(services);

    await pressButton(buttonName);
    await advanceTimers(CHUNK_DELAY_MS);

    expect(screen.getByText('Restore cancelled. Nothing has changed.')).toBeOnTheScreen();
    expect(await readAllRows(services.database)).toEqual(expectedRows);
  });

  test('is unavailable during a recording', async () => {
    await recordUnsavedRun(await renderSettings());

    await pressButton('Restore from an export');

    expect(screen.getByText('Finish your run or walk first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
  });
});

describe('deleting all data', () => {
  test('offers an export first', async () => {
    await renderSettings();
    await pressButton('Delete all data');

    await pressButton('Export first');

    expect(screen.getByRole('button', { name: 'Export and share' })).toBeOnTheScreen();
  });

  test('changes nothing when the second confirmation is declined', async () => {
    const { database } = await renderSettings();
    const expectedRows = await readAllRows(database);
    await pressButton('Delete all data');

    await pressButton('Yes, delete all data');
    await pressButton('Keep my data');

    expect(await readAllRows(database)).toEqual(expectedRows);
  });

  test('leaves no cached entry for the next profile', async () => {
    await renderToday([createEntry()]);
    await pressButton('Settings');

    await confirmDeleteAllData();
    await answerQuestions();
    await pressButton('Start tracking');

    expect(screen.getByLabelText('Food: 0 kcal')).toBeOnTheScreen();
  });

  test('resets the stores', async () => {
    await renderSettings();
    const selection = { date: '2027-01-08', selectedOn: TEST_DATE };
    act(() => useSelectedDateStore.setState({ selection }));

    await confirmDeleteAllData();

    expect(useSelectedDateStore.getState().selection).toBeNull();
  });
});
