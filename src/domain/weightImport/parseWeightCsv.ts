import Papa from 'papaparse';
import { findColumnLayout, isTableHeader, type ColumnLayout } from './columnLayout';
import { CHUNK_LENGTH, readCsvRecords } from './csvRecords';
import type { FileRefusal } from './fileRefusal';
import { parseFileUnit } from './weightCell';
import { inheritDate, parseWeightRow, type WeightRow } from './weightRow';

const DELIMITERS = [',', ';', '\t', '|'];
/** A line such as `#Units: kg` above the header. */
const UNIT_DECLARATION_PATTERN = /\bunits?\W+([a-z]+)/i;
/** Matches UTF-16 text and spreadsheet workbooks that were decoded as UTF-8. */
const NUL_IN_FIRST_LINE_PATTERN = /^[^\n\0]*\0/;

export type ParsedCsv = { rows: WeightRow[] } | { refusal: FileRefusal };

/** Selects by the header, because title rows and decimal commas mislead a count of separators. */
function findDelimiter(text: string): string | undefined {
  const firstChunk = text.slice(0, CHUNK_LENGTH);
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(firstChunk, { delimiter }).data.some(findColumnLayout),
  );
}

function findDeclaredUnit(cells: readonly string[]): string | null {
  return parseFileUnit(UNIT_DECLARATION_PATTERN.exec(cells.join(' '))?.[1] ?? '');
}

/** Reads the rows of every table in `fileText` that has a date column and a weight column. */
export async function parseWeightCsv(fileText: string): Promise<ParsedCsv> {
  const text = fileText.normalize('NFKC').replace(/\r\n?/g, '\n');
  if (text.trim() === '') return { refusal: { cause: 'noRows' } };
  if (NUL_IN_FIRST_LINE_PATTERN.test(text)) return { refusal: { cause: 'notUtf8' } };
  const delimiter = findDelimiter(text);
  if (delimiter === undefined) return { refusal: { cause: 'noHeader' } };

  const rows: WeightRow[] = [];
  let layout: ColumnLayout | null = null;
  let declaredUnit = '';
  const faultyRowNumber = await readCsvRecords(text, delimiter, (cells, rowNumber) => {
    if (cells.every((cell) => cell === '')) return;
    if (layout === null) {
      layout = findColumnLayout(cells);
      declaredUnit = findDeclaredUnit(cells) ?? declaredUnit;
    } else if (isTableHeader(cells)) {
      layout = findColumnLayout(cells);
    } else {
      rows.push(inheritDate(parseWeightRow(cells, rowNumber, layout, declaredUnit), rows.at(-1)));
    }
  });

  if (faultyRowNumber !== null) {
    return { refusal: { cause: 'unbalancedQuote', rowNumber: faultyRowNumber } };
  }
  return rows.length > 0 ? { rows } : { refusal: { cause: 'noRows' } };
}
