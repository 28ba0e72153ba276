import type { BackupSummary, RecordBatch } from '../../domain/backup/backupFormat';
import { BackupParser } from '../../domain/backup/backupParser';
import { assertBackupSize } from '../../domain/backup/fileSize';
import type { PickedFile } from '../../services/fileTransfer';
import type { ProgressListener } from './progressListener';

/**
 * Validates all of `file`, and rejects with a `BackupError` when it cannot be restored. That can
 * happen after `onBatch` has received records.
 */
export async function readBackup(
  file: PickedFile,
  onProgress?: ProgressListener,
  onBatch?: (batch: RecordBatch) => Promise<void>,
): Promise<BackupSummary> {
  assertBackupSize(file.sizeBytes);
  const parser = new BackupParser();
  let readByteCount = 0;
  for await (const chunk of file.readChunks()) {
    const batch = parser.parseChunk(chunk);
    await onBatch?.(batch);
    readByteCount += chunk.length;
    await onProgress?.(readByteCount / file.sizeBytes);
  }
  return parser.createSummary();
}
