import { roundToDecimals } from '../numbers/arithmetic';

/** The number of decimals with which a food or entry form shows a stored value. */
export const FIELD_DECIMAL_COUNT = 2;

/** Returns `storedValue` while its field still shows it, so that rounding never rewrites it. */
export function restoreStoredPrecision(fieldValue: number, storedValue?: number): number {
  const isUnchanged =
    storedValue !== undefined && roundToDecimals(storedValue, FIELD_DECIMAL_COUNT) === fieldValue;
  return isUnchanged ? storedValue : fieldValue;
}
