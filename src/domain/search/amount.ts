import { findUnit, UNIT_SOURCE, type MeasureUnit } from './measures';
import { splitPortionWords, tokenizePortion } from './portionWords';
import { COUNT_SOURCE, parseLargeQuantity, parseQuantity, QUANTITY_SOURCE } from './quantity';

export interface UnitAmount {
  kind: 'unit';
  quantity: number;
  unit: MeasureUnit;
}

export interface PortionAmount {
  kind: 'portion';
  quantity: number;
  /** From `tokenizePortion`. Empty for a plain count, as in "2 eggs". */
  words: readonly string[];
}

/** An amount as typed, before it is applied to a food. */
export type Amount = UnitAmount | PortionAmount;

/** One way to divide typed text into an amount and the words that name the food. */
export interface Interpretation {
  amount: Amount | null;
  foodText: string;
}

const LINK_SOURCE = '(?: of)?(?: an?)?(?: |$)';
/** Captures a multiplier (`2 x`), the quantity, the unit and the remaining text. */
const UNIT_AMOUNT_PATTERN = new RegExp(
  `^(?:(${QUANTITY_SOURCE})(?: ?x ?| an? | ))??(${QUANTITY_SOURCE})(?: of)?(?: an? |[ -])?(${UNIT_SOURCE})\\.?${LINK_SOURCE}(.*)`,
  'i',
);
/** Captures the quantity and the remaining text. */
const COUNT_PATTERN = new RegExp(`^(?:x ?)?(${QUANTITY_SOURCE})(?: ?x)?${LINK_SOURCE}(.*)`, 'i');
/** Captures a count and a text whose first word can be an amount or a name: "a quarter pounder". */
const AMBIGUOUS_COUNT_PATTERN = new RegExp(`^(${COUNT_SOURCE}) ((?:quarter|half|pound) .+)`, 'i');
/** Matches the number in "2eggs", but not in "7up". */
const ATTACHED_NUMBER_PATTERN = /^[\d.,/ ]*\d(?=[a-z]{3})/i;
const PREPARATION_PATTERN = /^(?:chopped|sliced|diced|cubed|grated|shredded) /i;
/** Captures `eggs` in "eggs on toast". */
const COUNTED_INGREDIENT_PATTERN = /(\S+s)(?:,| and| with| on) /i;
/** Captures `egg` in "3 egg omelette", where the number is a size, but not in "3 egg whites". */
const SIZE_NOUN_PATTERN = /^(egg|bean|cheese|grain|layer|inch) .*[^s]$/i;

function createPortionAmount(quantity: number, words: readonly string[] = []): PortionAmount {
  return { kind: 'portion', quantity, words };
}

function parseUnitAmount(text: string): Interpretation[] {
  const [, multiplierText = '1', quantityText = '', unitText = '', foodText = ''] =
    UNIT_AMOUNT_PATTERN.exec(text) ?? [];
  const unit = findUnit(unitText);
  if (unit === undefined) return [];
  const parseNumber = unit.isSmall ? parseLargeQuantity : parseQuantity;
  const quantity = parseQuantity(multiplierText) * parseNumber(quantityText);
  const amount: Amount = { kind: 'unit', quantity, unit };
  // The unit sets the size of "330 ml can of cola", so the container is only skipped.
  const container = splitPortionWords(foodText);
  const foodTexts = container.words.length > 0 ? [foodText, container.foodText] : [foodText];
  return foodTexts.map((remainingText) => ({ amount, foodText: remainingText }));
}

function parsePortionAmount(text: string, quantity: number): Interpretation[] {
  const { words, foodText } = splitPortionWords(text);
  if (words.length === 0) return [];
  const amount = createPortionAmount(quantity, words);
  const foodTexts = new Set([foodText, foodText.replace(PREPARATION_PATTERN, '')]);
  return [...foodTexts].map((remainingText) => ({ amount, foodText: remainingText }));
}

/** `pattern` captures the quantity and the remaining text. */
function parseCount(text: string, pattern: RegExp): Interpretation[] {
  const [, quantityText, foodText = ''] = pattern.exec(text) ?? [];
  if (quantityText === undefined) return [];
  const quantity = parseQuantity(quantityText);
  const [, sizeNoun] = SIZE_NOUN_PATTERN.exec(foodText) ?? [];
  if (sizeNoun !== undefined && quantity > 1) {
    const amount = createPortionAmount(1, tokenizePortion(`${quantityText} ${sizeNoun}`));
    return [{ amount, foodText }];
  }
  // "2 eggs on toast" counts eggs, and must not become 2 plates.
  const [, countedWord = ''] = COUNTED_INGREDIENT_PATTERN.exec(foodText) ?? [];
  const words = quantity > 1 ? tokenizePortion(countedWord) : [];
  return [
    { amount: createPortionAmount(quantity, words), foodText },
    ...parsePortionAmount(foodText, quantity),
  ];
}

/**
 * Interprets `text` as a quantity followed by a food, with the longest food name first: "2 pot
 * noodles" is 2 of "pot noodles", or else 2 pots of "noodles". Empty without a leading quantity.
 */
export function parseLeadingQuantity(text: string): Interpretation[] {
  const unitInterpretations = parseUnitAmount(text);
  return [
    ...parseCount(text, AMBIGUOUS_COUNT_PATTERN),
    ...(unitInterpretations.length > 0
      ? unitInterpretations
      : parseCount(text.replace(ATTACHED_NUMBER_PATTERN, '$& '), COUNT_PATTERN)),
  ];
}

/** As `parseLeadingQuantity`, and also for a portion without a quantity: "bowl of rice". */
export function parseLeadingAmount(text: string): Interpretation[] {
  const interpretations = parseLeadingQuantity(text);
  return interpretations.length > 0 ? interpretations : parsePortionAmount(text, 1);
}
