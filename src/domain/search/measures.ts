import type { BaseUnit, Portion } from '../food/food';
import { UNIT_PORTIONS } from '../food/serving';
import { ML_PER_FLUID_OUNCE } from '../units/units';
import { tokenizeText } from './tokens';

/** A unit of weight or volume: `factor` times the portion for the food's base unit, if it has one. */
export interface MeasureUnit {
  portions: Partial<Record<BaseUnit, Portion>>;
  factor: number;
}

const { metric, imperial } = UNIT_PORTIONS;

/** Each key is the source of a regular expression. */
const UNITS: Record<string, MeasureUnit> = {
  'g|gr|gms?|grams?|grammes?': { portions: { g: metric.g }, factor: 1 },
  'kgs?|kilos?|kilograms?': { portions: { g: metric.g }, factor: 1000 },
  'mls?|millilit(?:re|er)s?': { portions: { ml: metric.ml }, factor: 1 },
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

const CANONICAL_PORTION_WORDS = new Map(
  Object.entries({
    tbsp: 'tablespoon',
    tbs: 'tablespoon',
    tblsp: 'tablespoon',
    tsp: 'teaspoon',
    tin: 'can',
    tub: 'pot',
    packet: 'pack',
    bag: 'pack',
    portion: 'serving',
    helping: 'serving',
    pc: 'piece',
    pcs: 'piece',
    filet: 'fillet',
    big: 'large',
    lg: 'large',
    med: 'medium',
    regular: 'medium',
  }),
);

/** Returns the tokens of a portion label or a typed measure, with one spelling for each measure. */
export function tokenizePortion(text: string): string[] {
  return tokenizeText(text).map((token) => CANONICAL_PORTION_WORDS.get(token) ?? token);
}

const SIZE_WORDS = new Set(
  tokenizePortion('my extra small medium large mini jumbo huge thin thick heaped heaping level'),
);
const PORTION_NOUNS = new Set(
  tokenizePortion(
    `cup tablespoon teaspoon spoon spoonful bowl plate glass mug pint can bottle carton jar pot
     pack sachet pouch box serving handful scoop ladle splash dash drizzle dollop pinch knob pat
     shot slice piece wedge square cube stick strip bar block rasher fillet clove floret spear
     stalk sprig leaf head cob ear link loaf`,
  ),
);

function isWordInSet(word: string, words: ReadonlySet<string>): boolean {
  return words.has(tokenizePortion(word).join(' '));
}

export function isSizeWord(word: string): boolean {
  return isWordInSet(word, SIZE_WORDS);
}

export function isPortionNoun(word: string): boolean {
  return isWordInSet(word, PORTION_NOUNS);
}
