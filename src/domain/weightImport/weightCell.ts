import { parseDecimal } from '../numbers/numberField';
import { KG_PER_POUND } from '../units/units';

const POUNDS_PER_STONE = 14;

export const KG_PER_FILE_UNIT = { kg: 1, lb: KG_PER_POUND, st: KG_PER_POUND * POUNDS_PER_STONE };
export type FileUnit = keyof typeof KG_PER_FILE_UNIT;

const UNIT_PATTERNS: [FileUnit, RegExp][] = [
  ['kg', /^(kg|kilo|kilogram|kilogramme)s?\.?$/i],
  ['lb', /^(lb|pound)s?\.?$/i],
  ['st', /^(st|stones?)\.?$/i],
];
const AMOUNT_PATTERN = /^([\d.,]+)\s*([a-z]+\.?)?$/i;
const STONES_AND_POUNDS_PATTERN = /^(\d+)\s*st(?:ones?)?\s*([\d.,]+)\s*(?:lbs?)?$/i;

export interface WeightCell {
  value: number;
  /** Null when the file does not state the unit. */
  unit: FileUnit | null;
}

export function parseFileUnit(text: string): FileUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Joins the cells of a stones column and a pounds column, which can hold the rest or the total. */
export function joinStonesAndPounds(stonesText: string, poundsText: string): string {
  const isTotal = (parseDecimal(poundsText) ?? 0) > POUNDS_PER_STONE;
  return isTotal ? `${poundsText} lb` : `${stonesText} st ${poundsText} lb`;
}

function parseStonesAndPounds(text: string): WeightCell | null {
  const [, stonesText, poundsText = ''] = STONES_AND_POUNDS_PATTERN.exec(text) ?? [];
  const pounds = parseDecimal(poundsText);
  if (pounds === null) return null;
  return { value: Number(stonesText) * POUNDS_PER_STONE + pounds, unit: 'lb' };
}

/**
 * Parses `80,3`, `177 lb` or `12 st 9 lb`. `defaultUnitText` applies to a bare number and may be
 * empty. Returns null for other text, and for a unit that is not a weight unit.
 */
export function parseWeightCell(text: string, defaultUnitText: string): WeightCell | null {
  const match = AMOUNT_PATTERN.exec(text);
  if (match === null) return parseStonesAndPounds(text);
  const [, valueText = '', unitText = defaultUnitText] = match;
  const value = parseDecimal(valueText);
  const unit = parseFileUnit(unitText);
  return value === null || (unit === null && unitText !== '') ? null : { value, unit };
}
