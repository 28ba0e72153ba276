import { parseFileUnit } from './weightCell';

// The patterns match names in lower case, with everything but letters removed.
const DATE_NAME_PATTERN =
  /^(start|entry|log|measurement|weighin)?(date|datum|fecha|data)((and)?time)?(local|utc|[dmy]{6,9})?$/;
const TIME_NAME_PATTERN =
  /^((start|measurement)?time(stamp)?(ofmeasurement)?|(measured|recorded|created)at|(uhr)?zeit|heure|hora)(local|utc)?$/;
const DAY_NAME_PATTERN = /^day$/;
const UNIT_NAME_PATTERN = /^(weight)?units?$/;
const TYPE_NAME_PATTERN = /^(type|metric|measurement)$/;
/** Captures the rest of the name, which must be empty or a unit: `weighttrend` is not a weight. */
const WEIGHT_NAME_PATTERN =
  /^(?:my|body|scale|daily|morning|actual|current|recorded)*(?:weight|weighin|mass|gewicht|poids|peso)(?:value)?(?:in)?(.*)$/;
const VALUE_NAME_PATTERN = /^(?:value)?(.*)$/;
const WEIGHT_TYPE_PATTERN = /(^|identifier)(body)?(weight|mass)$/;
/** Matches `80.3 kg` and `2027-01-05`, but not the column name `7-day average`. */
const NUMERIC_CELL_PATTERN = /^\d(?![^a-z]*day)/i;

/** The column indexes of a table. An absent column has the index -1. */
export interface ColumnLayout {
  columnCount: number;
  dateIndex: number;
  timeIndex: number;
  weightIndex: number;
  unitIndex: number;
  /** The column that names the quantity of each row, in a table of several quantities. */
  typeIndex: number;
  /** The unit in the name of the weight column, or empty. */
  unitText: string;
}

type WeightColumn = Pick<ColumnLayout, 'weightIndex' | 'unitText'>;

function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z%]/g, '');
}

function findWeightColumn(names: readonly string[], pattern: RegExp): WeightColumn | undefined {
  const columns = names.flatMap((name, weightIndex) => {
    const unitText = name === '' ? undefined : pattern.exec(name)?.[1];
    const isWeight = unitText !== undefined && (unitText === '' || parseFileUnit(unitText));
    return isWeight ? [{ weightIndex, unitText }] : [];
  });
  // When a file has both units, pounds are the finer one and lose less to rounding.
  return columns.find((column) => parseFileUnit(column.unitText) === 'lb') ?? columns[0];
}

function findDateIndex(names: readonly string[]): number | undefined {
  return [DATE_NAME_PATTERN, DAY_NAME_PATTERN, TIME_NAME_PATTERN]
    .map((pattern) => names.findIndex((name) => pattern.test(name)))
    .find((index) => index !== -1);
}

/** Returns whether `cells` is the header of a table with dates, with or without a weight column. */
export function isTableHeader(cells: readonly string[]): boolean {
  const hasNumericCell = cells.some((cell) => NUMERIC_CELL_PATTERN.test(cell));
  return !hasNumericCell && findDateIndex(cells.map(normalizeName)) !== undefined;
}

/** Returns null unless `headerCells` names a date column and a weight column. */
export function findColumnLayout(headerCells: readonly string[]): ColumnLayout | null {
  const names = headerCells.map(normalizeName);
  const findIndex = (pattern: RegExp): number => names.findIndex((name) => pattern.test(name));
  const dateIndex = findDateIndex(names);
  if (dateIndex === undefined) return null;
  const namedColumn = findWeightColumn(names, WEIGHT_NAME_PATTERN);
  const weightColumn = namedColumn ?? findWeightColumn(names, VALUE_NAME_PATTERN);
  if (weightColumn === undefined) return null;
  return {
    ...weightColumn,
    columnCount: names.length,
    dateIndex,
    timeIndex: findIndex(TIME_NAME_PATTERN),
    unitIndex: findIndex(UNIT_NAME_PATTERN),
    typeIndex: namedColumn ? -1 : findIndex(TYPE_NAME_PATTERN),
  };
}

/** Returns whether a cell of the type column names body weight. */
export function isWeightType(text: string): boolean {
  return WEIGHT_TYPE_PATTERN.test(normalizeName(text));
}
