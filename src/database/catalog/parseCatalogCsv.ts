import Papa from 'papaparse';
import type { CatalogCsvRow } from '../../domain/search/catalogEntry';

/** About 35 rows, which a phone parses and tokenizes within a frame. */
const CHUNK_CHARACTER_COUNT = 4096;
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
        else setTimeout(() => handleRows(data).then(() => parser.resume(), reject), 0);
      },
      complete: () => resolve(),
    });
  });
}
