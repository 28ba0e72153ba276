import Papa from 'papaparse';
import type { CatalogCsvRow } from '../../domain/search/catalogEntry';

/** About 70 rows, which a phone parses and tokenizes within a frame or two. */
const CHUNK_CHARACTER_COUNT = 8192;
const NUMERIC_COLUMNS = {
  rank: true,
  isBranded: true,
  kcalPer100: true,
  proteinPer100: true,
  carbPer100: true,
  fatPer100: true,
  gramsPerMl: true,
};

/** Passes the rows of `csvText` to `handleRows` in chunks, and yields the thread between chunks. */
export function parseCatalogCsv(
  csvText: string,
  handleRows: (rows: CatalogCsvRow[]) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<CatalogCsvRow>(csvText, {
      header: true,
      delimiter: ',',
      skipEmptyLines: true,
      dynamicTyping: NUMERIC_COLUMNS,
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: ({ data, errors }: Papa.ParseResult<CatalogCsvRow>, parser: Papa.Parser) => {
        parser.pause();
        const [error] = errors;
        if (error) reject(new Error(`csvText is not valid CSV: ${error.message}`));
        else handleRows(data).then(() => setTimeout(() => parser.resume(), 0), reject);
      },
      complete: () => resolve(),
    });
  });
}
