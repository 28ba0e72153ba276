import Papa from 'papaparse';

/** On Hermes, the time to parse quoted fields grows quadratically with the length of the input. */
export const CHUNK_LENGTH = 16_384;

/** Removes spaces, and the quotes that the parser leaves on a field that follows a space. */
function trimCell(cell: string): string {
  return cell.trim().replace(/^"(.*)"$/, '$1');
}

/**
 * Calls `onRecord` for each record of `text`, whose lines end in LF, and yields to the event loop
 * between chunks. Resolves to the number of the first row with an unbalanced quote, else to null.
 */
export function readCsvRecords(
  text: string,
  delimiter: string,
  onRecord: (cells: string[], rowNumber: number) => void,
): Promise<number | null> {
  return new Promise((resolve) => {
    let rowCount = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        // An error beyond `data` is in the chunk's incomplete last record, which is parsed again.
        const errorIndex = errors[0]?.row ?? data.length;
        if (errorIndex < data.length) return resolve(rowCount + errorIndex + 1);
        for (const cells of data) onRecord(cells.map(trimCell), ++rowCount);
        setTimeout(() => parser.resume(), 0);
      },
      complete: () => resolve(null),
    });
  });
}
