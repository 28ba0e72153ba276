import { isWeightType, type ColumnLayout } from './columnLayout';
import { parseDateCell, type DateCell } from './dateCell';
import { parseWeightCell, type WeightCell } from './weightCell';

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

function readWeightCell(
  cells: readonly string[],
  layout: ColumnLayout,
  declaredUnit: string,
): WeightRow['weightCell'] {
  const [text = '', nextText = ''] = cells.slice(layout.weightIndex);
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
    weightText: cells[layout.weightIndex] ?? '',
    dateCell: parseDateCell(dateText, cells[layout.timeIndex] ?? ''),
    weightCell: readWeightCell(cells, layout, declaredUnit),
  };
}
