import { COLLECTION_STORES } from '../../database/backup/collectionStores';
import { countRecords, countTrackPoints } from '../../database/backup/recordCounts';
import { upsertLastExportDate } from '../../database/lastExportRepository';
import { selectRequiredProfile } from '../../database/profileRepository';
import { selectReminderSettings } from '../../database/reminderRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  type BackupHeader,
  type BackupRecords,
  type CollectionName,
} from '../../domain/backup/backupFormat';
import { assertBackupSize } from '../../domain/backup/fileSize';
import { serializeTrack } from '../../domain/backup/trackTuple';
import type { LocalDate } from '../../domain/dates/localDate';
import { getToday } from '../../services/clock';
import type { CachedFile } from '../../services/fileTransfer';
import type { Services } from '../../services/services';
import type { ProgressListener } from './progressListener';

type ExportServices = Pick<Services, 'database' | 'clock' | 'fileTransfer'>;

async function readHeader(executor: SqlExecutor, exportDate: LocalDate): Promise<BackupHeader> {
  const reminderSettings = await selectReminderSettings(executor);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportDate,
    profile: await selectRequiredProfile(executor),
    // Notification identifiers are valid only on this phone.
    reminderSettings: reminderSettings && { ...reminderSettings, scheduledIds: [] },
  };
}

function serializeRecord(record: BackupRecords[CollectionName]): string {
  if (!('track' in record)) return JSON.stringify(record);
  return JSON.stringify({ ...record, track: serializeTrack(record.track) });
}

/** Yields the JSON text one page of records at a time, with each record on its own line. */
async function* generateChunks(
  executor: SqlExecutor,
  header: BackupHeader,
  onProgress?: ProgressListener,
): AsyncIterable<string> {
  const rowCounts = [
    ...Object.values(await countRecords(executor)),
    await countTrackPoints(executor),
  ];
  const totalRowCount = rowCounts.reduce((sum, rowCount) => sum + rowCount);
  let writtenRowCount = 0;

  // The header's closing brace is dropped, so that the collections join the same object.
  yield JSON.stringify(header).slice(0, -1);
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const records of COLLECTION_STORES[name].readPages(executor)) {
      let chunk = '';
      for (const record of records) {
        chunk += separator + serializeRecord(record);
        separator = ',\n';
        writtenRowCount += 'track' in record ? 1 + record.track.length : 1;
      }
      yield chunk;
      await onProgress?.(Math.min(1, writtenRowCount / totalRowCount));
    }
    yield '\n]';
  }
  yield '}\n';
}

/** Writes the export file. It holds no transaction, so a recording keeps storing its points. */
export async function exportBackup(
  { database, clock, fileTransfer }: ExportServices,
  onProgress?: ProgressListener,
): Promise<CachedFile> {
  const header = await readHeader(database, getToday(clock));
  const file = await fileTransfer.writeJsonFile(
    `oatmile-${header.exportDate}.json`,
    generateChunks(database, header, onProgress),
  );
  // A file that a restore would refuse must not be offered as a backup.
  assertBackupSize(file.sizeBytes);
  return file;
}

export async function shareBackup(services: ExportServices, file: CachedFile): Promise<void> {
  await file.openShareSheet();
  await upsertLastExportDate(services.database, getToday(services.clock));
}
