import type { BaseUnit, Portion } from '../food/food';
import { UNIT_PORTIONS } from '../food/serving';
import { ML_PER_FLUID_OUNCE } from '../units/units';

/** A unit of weight or volume: `factor` times the portion for the food's base unit, if it has one. */
export interface MeasureUnit {
  portions: Partial<Record<BaseUnit, Portion>>;
  factor: number;
  /** True when quantities reach thousands, so that `1,500` is not 1.5. */
  isSmall?: boolean;
}

const { metric, imperial } = UNIT_PORTIONS;

/** Each key is the source of a regular expression. */
const UNITS: Record<string, MeasureUnit> = {
  'g|gr|gms?|grams?|grammes?': { portions: { g: metric.g }, factor: 1, isSmall: true },
  'kgs?|kilos?|kilograms?': { portions: { g: metric.g }, factor: 1000 },
  'mls?|millilit(?:re|er)s?': { portions: { ml: metric.ml }, factor: 1, isSmall: true },
  cl: { portions: { ml: metric.ml }, factor: 10 },
  dl: { portions: { ml: metric.ml }, factor: 100 },
  'l|ltrs?|lit(?:re|er)s?': { portions: { ml: metric.ml }, factor: 1000 },
  'fl\\.? ?oz|fluid ounces?': { portions: { ml: imperial.ml }, factor: 1 },
  'oz|ounces?': { portions: imperial, factor: 1 },
  'lbs?|pounds?': { portions: { g: imperial.g }, factor: 16 },
};
const UNIT_RULES = Object.entries(UNITS).map(([source, unit]) => ({
  pattern: new RegExp(`^(?:${source})$`, 'i'),
  unit,
}));
export const UNIT_SOURCE = `(?:${Object.keys(UNITS).join('|')})`;

export function findUnit(text: string): MeasureUnit | undefined {
  return UNIT_RULES.find(({ pattern }) => pattern.test(text))?.unit;
}

/** US measures, as in the catalog. */
export const ML_BY_KITCHEN_MEASURE = new Map([
  ['cup', ML_PER_FLUID_OUNCE * 8],
  ['tablespoon', ML_PER_FLUID_OUNCE / 2],
  ['teaspoon', ML_PER_FLUID_OUNCE / 6],
]);

/** Sizes that apply to any drink: the imperial pint, as in the catalog, and coffee shop cups. */
export const ML_BY_DRINK_SIZE = new Map([
  ['pint', 568],
  ['tall', 355],
  ['grande', 473],
  ['venti', 591],
]);
