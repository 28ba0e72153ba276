import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

export const ndbNumberSchema = z.string().regex(/^\d{5}$/);

/** Reads a CSV file of the `catalog` directory and validates each row against `rowSchema`. */
export function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(__dirname, '..', fileName), 'utf8');
  const { data, errors } = Papa.parse<unknown>(text, { header: true, skipEmptyLines: true });
  const formatLocation = (rowIndex: number): string => `${fileName}:${rowIndex + 2}`;

  const [parseError] = errors;
  if (parseError) throw new Error(`${formatLocation(parseError.row ?? 0)}: ${parseError.message}`);

  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`${formatLocation(rowIndex)}: ${z.prettifyError(result.error)}`);
  });
}
