import { isInRange } from '../numbers/arithmetic';
import { WEIGHT_KG_RANGE } from '../weight/weightEntry';
import { DATE_ORDERS, type DateOrder } from './calendarDate';
import { KG_PER_FILE_UNIT, type FileUnit } from './weightCell';
import type { WeightRow } from './weightRow';

const INFERABLE_UNITS: readonly FileUnit[] = ['kg', 'lb'];
const DOTTED_DATE_PATTERN = /^\d+\.\s?\d+\./;

export interface FileFormat {
  /** Applies to the rows that state no unit. */
  unit: FileUnit;
  dateOrder: DateOrder;
}

/** A choice that only the user can make, with a row that shows the difference. */
interface FormatQuestion<Value> {
  options: readonly Value[];
  exampleRow: WeightRow;
}

type Inference<Value> =
  { value: Value; question?: undefined } | { value?: undefined; question: FormatQuestion<Value> };

function listPlausibleUnits(value: number): FileUnit[] {
  return INFERABLE_UNITS.filter((unit) =>
    isInRange(value * KG_PER_FILE_UNIT[unit], WEIGHT_KG_RANGE),
  );
}

/** Selects a unit only when most rows allow no other, so that a mistyped row cannot decide. */
export function inferUnit(rows: readonly WeightRow[]): Inference<FileUnit> {
  const samples = rows.flatMap((row) => {
    const { weightCell } = row;
    const isUnitless = 'value' in weightCell && weightCell.unit === null;
    const units = isUnitless ? listPlausibleUnits(weightCell.value) : [];
    return units.length > 0 ? [{ row, units }] : [];
  });
  const majorityUnit = INFERABLE_UNITS.find((unit) => {
    const exclusiveSamples = samples.filter(({ units }) => units.length === 1 && units[0] === unit);
    return exclusiveSamples.length > samples.length / 2;
  });
  const example = samples.find(({ units }) => units.length > 1) ?? samples[0];
  if (majorityUnit !== undefined || example === undefined) return { value: majorityUnit ?? 'kg' };
  return { question: { options: INFERABLE_UNITS, exampleRow: example.row } };
}

function countDistinctDates(row: WeightRow, orders: readonly DateOrder[]): number {
  return new Set(orders.map((order) => row.dateCell.dates[order]).filter(Boolean)).size;
}

/** Selects the order that reads every date. Asks when several do, or when the file mixes orders. */
export function inferDateOrder(rows: readonly WeightRow[]): Inference<DateOrder> {
  const datedRows = rows.filter((row) => DATE_ORDERS.some((order) => row.dateCell.dates[order]));
  const consistentOrders = DATE_ORDERS.filter((order) =>
    datedRows.every((row) => row.dateCell.dates[order]),
  );
  const options = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
  const exampleRow = datedRows.find((row) => countDistinctDates(row, options) > 1);
  if (exampleRow === undefined) return { value: options[0] ?? 'dayFirst' };

  // Every locale that ends a dotted date with the year starts it with the day.
  const isDayFirstByConvention =
    consistentOrders.includes('dayFirst') && DOTTED_DATE_PATTERN.test(exampleRow.dateText);
  return isDayFirstByConvention ? { value: 'dayFirst' } : { question: { options, exampleRow } };
}
