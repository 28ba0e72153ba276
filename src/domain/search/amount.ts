import {
  findUnit,
  isPortionNoun,
  isSizeWord,
  tokenizePortion,
  UNIT_SOURCE,
  type MeasureUnit,
} from './measures';
import { parseLargeQuantity, parseQuantity, QUANTITY_SOURCE } from './quantity';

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
const ATTACHED_WORD_PATTERN = /^([\d.,/ ]*\d)([a-z]+)/i;

/** Returns how many of the first `words` name a portion: sizes, then one noun. */
function countPortionWords(words: readonly string[]): number {
  const linkIndex = words.findIndex((word) => word.toLowerCase() === 'of');
  const isOwnPortion = words[0]?.toLowerCase() === 'my';
  if (linkIndex > 0 && (isOwnPortion || isPortionNoun(words[linkIndex - 1] ?? ''))) {
    return linkIndex + 1;
  }
  const nounIndex = words.findIndex((word) => !isSizeWord(word));
  if (nounIndex < 0) return words.length;
  return isPortionNoun(words[nounIndex] ?? '') ? nounIndex + 1 : nounIndex;
}

function splitPortionWords(text: string): { words: string[]; foodText: string } {
  const words = text.split(' ');
  const portionWordCount = countPortionWords(words);
  return {
    words: tokenizePortion(words.slice(0, portionWordCount).join(' ')),
    foodText: words.slice(portionWordCount).join(' '),
  };
}

function parseUnitAmount(text: string): Interpretation[] {
  const [, multiplierText = '1', quantityText = '', unitText = '', foodText = ''] =
    UNIT_AMOUNT_PATTERN.exec(text) ?? [];
  const unit = findUnit(unitText);
  if (unit === undefined) return [];
  const parseNumber = unit.factor === 1 ? parseLargeQuantity : parseQuantity;
  const quantity = parseQuantity(multiplierText) * parseNumber(quantityText);
  const amount: Amount = { kind: 'unit', quantity, unit };
  // The unit sets the size of "330 ml can of cola", so the container is only skipped.
  const container = splitPortionWords(foodText);
  const foodTexts = container.words.length > 0 ? [foodText, container.foodText] : [foodText];
  return foodTexts.map((remainingText) => ({ amount, foodText: remainingText }));
}

function parsePortionAmount(text: string, quantity: number): Interpretation[] {
  const { words, foodText } = splitPortionWords(text);
  return words.length > 0 ? [{ amount: { kind: 'portion', quantity, words }, foodText }] : [];
}

/**
 * Interprets `text` as a quantity followed by a food, with the longest food name first: "2 pot
 * noodles" is 2 of "pot noodles", or else 2 pots of "noodles". Empty without a leading quantity.
 */
export function parseLeadingQuantity(text: string): Interpretation[] {
  const unitInterpretations = parseUnitAmount(text);
  if (unitInterpretations.length > 0) return unitInterpretations;

  const spacedText = text.replace(ATTACHED_WORD_PATTERN, (match, digits: string, word: string) =>
    isPortionNoun(word) ? `${digits} ${word}` : match,
  );
  const [, quantityText, foodText = ''] = COUNT_PATTERN.exec(spacedText) ?? [];
  if (quantityText === undefined) return [];
  const quantity = parseQuantity(quantityText);
  return [
    { amount: { kind: 'portion', quantity, words: [] }, foodText },
    ...parsePortionAmount(foodText, quantity),
  ];
}

/** As `parseLeadingQuantity`, and also for a portion without a quantity: "bowl of rice". */
export function parseLeadingAmount(text: string): Interpretation[] {
  const interpretations = parseLeadingQuantity(text);
  return interpretations.length > 0 ? interpretations : parsePortionAmount(text, 1);
}
