import { seedHistory } from '../dev/scenarios/seedHistory';
import { exportBackup, shareBackup } from '../src/usecases/backup/exportBackup';
import { restoreBackup } from '../src/usecases/backup/restoreBackup';
import { startRecording } from '../src/usecases/tracking/controlRecording';
import { createTestServices, type TestServices } from './createTestServices';
import { createPickedFile } from './fakes/FakeFileTransfer';

/** Services with permissions granted and `dayCount` days of every kind of record. */
export async function createSeededServices(dayCount = 2) {
  const services = createTestServices('granted');
  await seedHistory(services, dayCount);
  return services;
}

/** Exports and shares. Resolves to the text of the file. */
export async function exportText(services: TestServices) {
  await shareBackup(services, await exportBackup(services));
  return services.fileTransfer.sharedFiles.at(-1)!.text;
}

export function restoreText(services: TestServices, text: string, chunkSizeBytes?: number) {
  return restoreBackup(services, createPickedFile('export.json', text, chunkSizeBytes));
}

/** Leaves a run in the recording state, with two minutes of track points. */
export async function recordUnsavedRun(services: TestServices) {
  services.locationTracker.isPlaybackAutomatic = false;
  await startRecording(services, 'run');
  await services.locationTracker.fastForward(120);
}
