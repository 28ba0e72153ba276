import type { NumberFormatter } from '../locale/numberFormatter';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;
const BYTES_PER_GB = 1000 * BYTES_PER_MB;

export const MAX_BACKUP_BYTES = BYTES_PER_GB;

/** Uses decimal units, as the file managers of both systems do: `3 KB`, `4.2 MB`, `1 GB`. */
export function formatFileSize(sizeBytes: number, formatter: NumberFormatter): string {
  const { formatTrimmedNumber } = formatter;
  if (sizeBytes >= BYTES_PER_GB) return `${formatTrimmedNumber(sizeBytes / BYTES_PER_GB, 1)} GB`;
  if (sizeBytes >= BYTES_PER_MB) return `${formatTrimmedNumber(sizeBytes / BYTES_PER_MB, 1)} MB`;
  return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
}
