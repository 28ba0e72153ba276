import { parseFileUnit, type FileUnit } from './weightCell';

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
  /^(?:my|body|scale|daily|morning|actual|current|recorded)*(?:weight|weighin|mass|gewicht|poids|peso)(?:value|bodymass)?(?:in)?(.*)$/;
/** For a table with no such name. A daily summary's minimum is a reading; an average can be a trend. */
const VALUE_NAME_PATTERN = /^(?:value|amount|minweight)?(.*)$/;
const WEIGHT_TYPE_PATTERN = /(^|identifier)(body)?(weight|mass)$/;
/** Matches the raw cells `80.3 kg`, `2027-01-05` and `Day 3`, but not `7-day average`. */
const DATA_CELL_PATTERN = /^(day\s*)?\d(?![^a-z]*day)/i;

/** The column indexes of a table. An absent column has the index -1. */
export interface ColumnLayout {
  columnCount: number;
  dateIndex: number;
  timeIndex: number;
  weightIndex: number;
  /** The pounds column that follows a weight column in stones. */
  poundsIndex: number;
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

function listWeightColumns(names: readonly string[], pattern: RegExp): WeightColumn[] {
  return names.flatMap((name, weightIndex) => {
    const unitText = name === '' ? undefined : pattern.exec(name)?.[1];
    const isWeight = unitText !== undefined && (unitText === '' || parseFileUnit(unitText));
    return isWeight ? [{ weightIndex, unitText }] : [];
  });
}

function findColumnByUnit(
  columns: readonly WeightColumn[],
  unit: FileUnit,
): WeightColumn | undefined {
  return columns.find((column) => parseFileUnit(column.unitText) === unit);
}

function findPoundsAfterStones(columns: readonly WeightColumn[]): WeightColumn | undefined {
  const stonesIndex = findColumnByUnit(columns, 'st')?.weightIndex;
  const nextColumns = columns.filter((column) => column.weightIndex - 1 === stonesIndex);
  return findColumnByUnit(nextColumns, 'lb');
}

/** Prefers the smallest unit, which loses the least to rounding. */
function selectWeightColumn(columns: readonly WeightColumn[]): WeightColumn | undefined {
  return findColumnByUnit(columns, 'lb') ?? findColumnByUnit(columns, 'kg') ?? columns[0];
}

function findDateIndex(names: readonly string[]): number | undefined {
  return [DATE_NAME_PATTERN, DAY_NAME_PATTERN, TIME_NAME_PATTERN]
    .map((pattern) => names.findIndex((name) => pattern.test(name)))
    .find((index) => index !== -1);
}

/** Returns whether `cells` is the header of a table with dates, with or without a weight column. */
export function isTableHeader(cells: readonly string[]): boolean {
  const hasDataCell = cells.some((cell) => DATA_CELL_PATTERN.test(cell));
  return !hasDataCell && findDateIndex(cells.map(normalizeName)) !== undefined;
}

/** Returns null unless `headerCells` names a date column and a weight column. */
export function findColumnLayout(headerCells: readonly string[]): ColumnLayout | null {
  const names = headerCells.map(normalizeName);
  const findIndex = (pattern: RegExp): number => names.findIndex((name) => pattern.test(name));
  const dateIndex = findDateIndex(names);
  if (dateIndex === undefined) return null;
  const namedColumns = listWeightColumns(names, WEIGHT_NAME_PATTERN);
  const valueColumns = listWeightColumns(names, VALUE_NAME_PATTERN);
  const poundsIndex = findPoundsAfterStones([...namedColumns, ...valueColumns])?.weightIndex;
  const columns = namedColumns.length > 0 ? namedColumns : valueColumns;
  const weightColumn = selectWeightColumn(
    columns.filter((column) => column.weightIndex !== poundsIndex),
  );
  if (weightColumn === undefined) return null;
  return {
    ...weightColumn,
    columnCount: names.length,
    dateIndex,
    poundsIndex: poundsIndex === weightColumn.weightIndex + 1 ? poundsIndex : -1,
    timeIndex: findIndex(TIME_NAME_PATTERN),
    unitIndex: findIndex(UNIT_NAME_PATTERN),
    typeIndex: namedColumns.length > 0 ? -1 : findIndex(TYPE_NAME_PATTERN),
  };
}

/** Returns whether a cell of the type column names body weight, ignoring a source in brackets. */
export function isWeightType(text: string): boolean {
  return WEIGHT_TYPE_PATTERN.test(normalizeName(text.replace(/\(.*\)/, '')));
}
