import { inferDateOrder, inferUnit, type FileFormat } from '../src/domain/weightImport/fileFormat';
import { parseWeightCsv } from '../src/domain/weightImport/parseWeightCsv';
import { resolveRows } from '../src/domain/weightImport/resolveRows';
import { TEST_DATE } from './createStorageServices';

export async function parseRows(text: string) {
  const parsedCsv = await parseWeightCsv(text);
  if ('refusal' in parsedCsv) throw new Error(`text was refused: ${parsedCsv.refusal.cause}`);
  return parsedCsv.rows;
}

/** Reads `text` as the import screen does. Throws on a question that `answers` does not answer. */
export async function resolveCsv(text: string, answers: Partial<FileFormat> = {}) {
  const rows = await parseRows(text);
  const unit = inferUnit(rows).value ?? answers.unit;
  const dateOrder = inferDateOrder(rows).value ?? answers.dateOrder;
  if (!unit || !dateOrder)
    throw new Error(`Format is ambiguous: unit ${unit}, dateOrder ${dateOrder}`);
  return resolveRows(rows, { unit, dateOrder }, TEST_DATE);
}
