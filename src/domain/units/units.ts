import { z } from 'zod';
import { roundToDecimals, type NumberRange } from '../numbers/arithmetic';
import { createNumberFieldSchema, type NumberFieldSchema } from '../numbers/numberField';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const KG_PER_POUND = 0.45359237;
export const GRAMS_PER_OUNCE = 28.349523125;
export const ML_PER_FLUID_OUNCE = 29.5735295625;
const METERS_PER_MILE = 1609.344;

/** A unit in which a stored metric value (kg, ml or m) is displayed and typed. */
export interface DisplayUnit {
  symbol: string;
  /** The stored value of 1 of this unit. */
  metricValue: number;
  decimalCount: number;
}

export type DisplayUnits = Record<'weight' | 'volume' | 'distance', DisplayUnit>;

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: {
    weight: { symbol: 'kg', metricValue: 1, decimalCount: 1 },
    volume: { symbol: 'ml', metricValue: 1, decimalCount: 0 },
    distance: { symbol: 'km', metricValue: 1000, decimalCount: 2 },
  },
  imperial: {
    weight: { symbol: 'lb', metricValue: KG_PER_POUND, decimalCount: 1 },
    volume: { symbol: 'fl oz', metricValue: ML_PER_FLUID_OUNCE, decimalCount: 1 },
    distance: { symbol: 'mi', metricValue: METERS_PER_MILE, decimalCount: 2 },
  },
};

/** Converts a stored value to `unit`, rounded to `unit.decimalCount`. */
export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  return roundToDecimals(metricValue / unit.metricValue, unit.decimalCount);
}

export function convertToMetric(displayValue: number, unit: DisplayUnit): number {
  return displayValue * unit.metricValue;
}

/** Rounds inwards, so that every value of the result converts back into `metricRange`. */
export function convertRangeFromMetric(metricRange: NumberRange, unit: DisplayUnit): NumberRange {
  const scale = 10 ** unit.decimalCount;
  return {
    min: Math.ceil((metricRange.min / unit.metricValue) * scale) / scale,
    max: Math.floor((metricRange.max / unit.metricValue) * scale) / scale,
  };
}

interface UnitFieldOptions {
  unit: DisplayUnit;
  metricRange: NumberRange;
  /** Completes the message "Enter … between 20 and 350 kg". */
  subject: string;
  /** Returned unchanged while the field shows it, so that display rounding never rewrites it. */
  storedValue?: number;
}

/** Creates the schema of a field that is typed in `unit` and yields the metric value. */
export function createUnitFieldSchema(options: UnitFieldOptions): NumberFieldSchema {
  const { unit, metricRange, subject, storedValue } = options;
  const range = convertRangeFromMetric(metricRange, unit);
  const message = `Enter ${subject} between ${range.min} and ${range.max} ${unit.symbol}`;
  // A stored value at a bound of metricRange can round to just outside range.
  const displayedValues = storedValue === undefined ? [] : [convertFromMetric(storedValue, unit)];
  const acceptedRange = {
    min: Math.min(range.min, ...displayedValues),
    max: Math.max(range.max, ...displayedValues),
  };
  return createNumberFieldSchema({ range: acceptedRange, message }).transform((value) =>
    storedValue !== undefined && displayedValues.includes(value)
      ? storedValue
      : convertToMetric(value, unit),
  );
}
