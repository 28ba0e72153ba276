import type { BaseUnit } from '../food/food';
import { normalizeServing, UNIT_PORTIONS, type Serving } from '../food/serving';
import type { Amount, PortionAmount, UnitAmount } from './amount';
import { findCountedOption } from './countedPortion';
import type { FoodMatch } from './foodMatch';
import { ML_BY_DRINK_SIZE, ML_BY_KITCHEN_MEASURE } from './measures';
import { createServing, listPortionOptions, type PortionOption } from './portionOption';

/** They describe the ordinary portion, so a label need not contain them. */
const OPTIONAL_WORDS = ['medium', 'level'];
/** They change the size of a measure, so "shot" does not match "double shot". */
const SCALING_WORDS = ['half', 'double', 'extra'];
/** The portions that a typed noun can also mean. A piece is never a whole bar or a whole fruit. */
const SYNONYMS_BY_NOUN = new Map([
  ['piece', 'slice square cube wedge spear floret stick strip rasher finger fillet'.split(' ')],
  ['strip', ['slice', 'rasher']],
  ['rasher', ['slice']],
]);

function hasWords({ words, portion }: PortionOption, typedWords: readonly string[]): boolean {
  return (
    typedWords.every((word) => words.includes(word) || (word === 'my' && portion.isCustom)) &&
    SCALING_WORDS.every((word) => typedWords.includes(word) || !words.includes(word))
  );
}

/** Finds the portion with `typedWords`, preferring a label with no other word, then an own one. */
function findNamedOption(
  options: readonly PortionOption[],
  typedWords: readonly string[],
): PortionOption | undefined {
  const matchingOptions = options.filter((option) => hasWords(option, typedWords));
  const exactOptions = matchingOptions.filter(({ words }) =>
    words.every((word) => word === 'my' || typedWords.includes(word)),
  );
  return (
    exactOptions.find(({ portion }) => portion.isCustom) ?? exactOptions[0] ?? matchingOptions[0]
  );
}

/** A converted amount is an estimate, so it has no decimals. */
function createConvertedServing(amount: number, baseUnit: BaseUnit): Serving {
  return { portion: UNIT_PORTIONS.metric[baseUnit], quantity: Math.round(amount) };
}

/** A food in grams needs a cup or spoon portion, which gives its density. */
function convertVolume(
  options: readonly PortionOption[],
  { food }: FoodMatch,
  volumeMl: number,
): Serving | null {
  if (food.baseUnit === 'ml') return createConvertedServing(volumeMl, 'ml');
  for (const option of options) {
    const optionMl = ML_BY_KITCHEN_MEASURE.get(option.words.join(' '));
    if (optionMl === undefined) continue;
    const gramsPerMl = option.portion.amount / option.itemsPerPortion / optionMl;
    return createConvertedServing(volumeMl * gramsPerMl, 'g');
  }
  return null;
}

function convertWeight({ gramsPerMl }: FoodMatch, grams: number): Serving | null {
  return gramsPerMl === null ? null : createConvertedServing(grams / gramsPerMl, 'ml');
}

function resolvePortionAmount(
  options: readonly PortionOption[],
  match: FoodMatch,
  amount: PortionAmount,
): Serving | null {
  const { words, quantity } = amount;
  const option =
    words.length === 0
      ? findCountedOption(options, match, quantity)
      : findNamedOption(options, words);
  if (option !== undefined) return createServing(option, quantity);

  const requiredWords = words.filter((word) => !OPTIONAL_WORDS.includes(word));
  if (requiredWords.length < words.length) {
    return resolvePortionAmount(options, match, { ...amount, words: requiredWords });
  }
  const measure = words.join(' ');
  const synonymOption = options.find(({ noun }) => SYNONYMS_BY_NOUN.get(measure)?.includes(noun));
  if (synonymOption !== undefined) return createServing(synonymOption, quantity);
  const drinkMl = match.food.baseUnit === 'ml' ? ML_BY_DRINK_SIZE.get(measure) : undefined;
  const measureMl = drinkMl ?? ML_BY_KITCHEN_MEASURE.get(measure);
  return measureMl === undefined ? null : convertVolume(options, match, quantity * measureMl);
}

function resolveUnitAmount(
  options: readonly PortionOption[],
  match: FoodMatch,
  { unit, quantity }: UnitAmount,
): Serving | null {
  const { portions, factor } = unit;
  const portion = portions[match.food.baseUnit];
  if (portion !== undefined) return { portion, quantity: quantity * factor };
  if (portions.ml) return convertVolume(options, match, quantity * factor * portions.ml.amount);
  return portions.g ? convertWeight(match, quantity * factor * portions.g.amount) : null;
}

/** Applies `amount` to a food. Null when the food lacks that portion or it is out of range. */
export function resolveServing(match: FoodMatch, amount: Amount): Serving | null {
  const options = listPortionOptions(match.food, match.lastServing);
  const serving =
    amount.kind === 'unit'
      ? resolveUnitAmount(options, match, amount)
      : resolvePortionAmount(options, match, amount);
  return serving && normalizeServing(serving, match.food.baseUnit);
}
