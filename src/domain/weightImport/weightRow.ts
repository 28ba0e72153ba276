import { isWeightType, type ColumnLayout } from './columnLayout';
import { isTimeWithoutDate, parseDateCell, type DateCell } from './dateCell';
import { joinStonesAndPounds, parseWeightCell, type WeightCell } from './weightCell';

const INTEGER_PATTERN = /^\d+$/;
const MISSING_WEIGHT_PATTERN = /^(|-+|n\/?a|null|0+([.,]0+)?)$/i;

export type WeightFault = 'missingWeight' | 'invalidWeight' | 'splitWeight' | 'otherQuantity';

/** A data row, parsed as far as possible without knowing the file's unit and date order. */
export interface WeightRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  dateText: string;
  weightText: string;
  dateCell: DateCell;
  weightCell: WeightCell | { fault: WeightFault };
}

function readWeightText(cells: readonly string[], layout: ColumnLayout): string {
  const text = cells[layout.weightIndex] ?? '';
  const poundsText = cells[layout.poundsIndex];
  return poundsText ? joinStonesAndPounds(text, poundsText) : text;
}

function readWeightCell(
  cells: readonly string[],
  layout: ColumnLayout,
  declaredUnit: string,
): WeightRow['weightCell'] {
  const text = readWeightText(cells, layout);
  const nextText = cells[layout.weightIndex + 1] ?? '';
  const typeText = cells[layout.typeIndex];
  if (typeText !== undefined && !isWeightType(typeText)) return { fault: 'otherQuantity' };
  if (MISSING_WEIGHT_PATTERN.test(text)) return { fault: 'missingWeight' };
  // An unquoted decimal comma in a comma-separated file splits `80,3` into `80` and `3`.
  const hasExtraCell = cells.length > layout.columnCount;
  if (hasExtraCell && INTEGER_PATTERN.test(text) && INTEGER_PATTERN.test(nextText)) {
    return { fault: 'splitWeight' };
  }
  const unitText = layout.unitText || cells[layout.unitIndex] || declaredUnit;
  return parseWeightCell(text, unitText) ?? { fault: 'invalidWeight' };
}

/** `declaredUnit` is the unit stated above the header, or empty. */
export function parseWeightRow(
  cells: readonly string[],
  rowNumber: number,
  layout: ColumnLayout,
  declaredUnit: string,
): WeightRow {
  const dateText = cells[layout.dateIndex] ?? '';
  return {
    rowNumber,
    dateText,
    weightText: readWeightText(cells, layout),
    dateCell: parseDateCell(dateText, cells[layout.timeIndex] ?? ''),
    weightCell: readWeightCell(cells, layout, declaredUnit),
  };
}

/** A file that is grouped by day has each date on its own row, above rows with only a time. */
export function inheritDate(row: WeightRow, previousRow: WeightRow | undefined): WeightRow {
  if (previousRow === undefined || !isTimeWithoutDate(row.dateText)) return row;
  return { ...row, dateCell: { ...row.dateCell, dates: previousRow.dateCell.dates } };
}
