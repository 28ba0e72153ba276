import type { FileRefusal } from '../../domain/weightImport/fileRefusal';
import { parseWeightCsv } from '../../domain/weightImport/parseWeightCsv';
import type { WeightRow } from '../../domain/weightImport/weightRow';
import type { FileTransfer } from '../../services/fileTransfer';

const MAX_FILE_SIZE_BYTES = 10_000_000;

export interface WeightFile {
  name: string;
  rows: WeightRow[];
}

/** Lets the user choose a file, and parses it. Resolves to null when the user cancels. */
export async function pickWeightFile(
  fileTransfer: FileTransfer,
): Promise<WeightFile | { refusal: FileRefusal } | null> {
  try {
    const file = await fileTransfer.pickFile();
    if (file === null) return null;
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { refusal: { cause: 'tooLarge' } };
    const parsedCsv = await parseWeightCsv(await file.readText());
    return 'rows' in parsedCsv ? { name: file.name, rows: parsedCsv.rows } : parsedCsv;
  } catch (error) {
    console.warn('Reading the weight file failed', error);
    return { refusal: { cause: 'unreadable' } };
  }
}
