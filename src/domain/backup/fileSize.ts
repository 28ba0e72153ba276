import type { NumberFormatter } from '../locale/numberFormatter';
import { BackupError } from './backupError';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;
const BYTES_PER_GB = 1000 * BYTES_PER_MB;

export const MAX_BACKUP_GB = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GB * BYTES_PER_GB;

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  const message = `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`;
  throw new BackupError('tooLarge', message);
}

/** Uses decimal units, as the file managers of both systems do: `3 KB`, `4.2 MB`, `1 GB`. */
export function formatFileSize(sizeBytes: number, formatter: NumberFormatter): string {
  const { formatTrimmedNumber } = formatter;
  if (sizeBytes >= BYTES_PER_GB) return `${formatTrimmedNumber(sizeBytes / BYTES_PER_GB, 1)} GB`;
  if (sizeBytes >= BYTES_PER_MB) return `${formatTrimmedNumber(sizeBytes / BYTES_PER_MB, 1)} MB`;
  return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
}
