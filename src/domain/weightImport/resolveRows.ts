import type { LocalDate } from '../dates/localDate';
import { isInRange } from '../numbers/arithmetic';
import { WEIGHT_KG_RANGE, type WeightReading } from '../weight/weightEntry';
import { resolveDateCell } from './dateCell';
import type { FileFormat } from './fileFormat';
import { KG_PER_FILE_UNIT } from './weightCell';
import type { WeightFault, WeightRow } from './weightRow';

export type SkipReason = WeightFault | 'invalidDate' | 'futureDate' | 'outOfRange' | 'superseded';

export interface SkippedRow {
  row: WeightRow;
  reason: SkipReason;
}

export interface ResolvedRows {
  /** One for each date, oldest first. */
  readings: WeightReading[];
  /** In file order. */
  skippedRows: SkippedRow[];
}

interface ValidRow extends WeightReading {
  row: WeightRow;
  timestamp: number;
}

function validateRow(row: WeightRow, format: FileFormat, today: LocalDate): ValidRow | SkippedRow {
  const { dateCell, weightCell } = row;
  const time = resolveDateCell(dateCell, format.dateOrder);
  if (time === null) return { row, reason: 'invalidDate' };
  if ('fault' in weightCell) return { row, reason: weightCell.fault };
  if (time.date > today) return { row, reason: 'futureDate' };
  const weightKg = weightCell.value * KG_PER_FILE_UNIT[weightCell.unit ?? format.unit];
  if (!isInRange(weightKg, WEIGHT_KG_RANGE)) return { row, reason: 'outOfRange' };
  return { row, weightKg, ...time };
}

/** Sorts oldest first. Rows with equal timestamps follow the direction in which the file runs. */
function sortChronologically(validRows: readonly ValidRow[]): ValidRow[] {
  const isNewestFirst = (validRows[0]?.timestamp ?? 0) > (validRows.at(-1)?.timestamp ?? 0);
  const direction = isNewestFirst ? -1 : 1;
  return [...validRows].sort(
    (left, right) =>
      left.timestamp - right.timestamp || direction * (left.row.rowNumber - right.row.rowNumber),
  );
}

/** Turns each row into a reading or a skipped row. The latest reading of a date wins. */
export function resolveRows(
  rows: readonly WeightRow[],
  format: FileFormat,
  today: LocalDate,
): ResolvedRows {
  const results = rows.map((row) => validateRow(row, format, today));
  const skippedRows = results.filter((result) => 'reason' in result);
  const latestRowsByDate = new Map<LocalDate, ValidRow>();
  for (const validRow of sortChronologically(results.filter((result) => 'date' in result))) {
    const earlierRow = latestRowsByDate.get(validRow.date);
    if (earlierRow) skippedRows.push({ row: earlierRow.row, reason: 'superseded' });
    latestRowsByDate.set(validRow.date, validRow);
  }
  return {
    readings: [...latestRowsByDate.values()]
      .map(({ date, weightKg }) => ({ date, weightKg }))
      .sort((left, right) => (left.date < right.date ? -1 : 1)),
    skippedRows: skippedRows.sort((left, right) => left.row.rowNumber - right.row.rowNumber),
  };
}
