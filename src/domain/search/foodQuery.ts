import { parseLeadingQuantity } from './amount';
import { parseFoodPhrase, type FoodPhrase } from './foodPhrase';
import { normalizeQuantities, NUMBER_SOURCE, parseLargeQuantity } from './quantity';

export const QUERY_MAX_LENGTH = 250;

/** Captures a connecting word, or punctuation other than a decimal comma. */
const SEPARATOR_PATTERN = /([,;]? (?:and|with|plus|on|&) | ?[;+] ?| ?,(?!\d) ?|(?<=\D),)/i;
const SPACE_BEFORE_NUMBER_PATTERN = /(?<!\d|\d ?x)( )(?=\d)/i;
const TRAILING_SEPARATOR_PATTERN = /(?:[,;+ ]| (?:and|with|plus|&))+$/i;

const KCAL_SOURCE = '(?:kc|kca|k?cals?|calo|calor|calori|calories?)';
const LEADING_KCAL_PATTERN = new RegExp(
  `^(${NUMBER_SOURCE})(?: ?${KCAL_SOURCE}(?: of| for)?(?: (.+))?)?$`,
  'i',
);
const TRAILING_KCAL_PATTERN = new RegExp(`^(.+?),? (${NUMBER_SOURCE}) ?${KCAL_SOURCE}$`, 'i');

export interface QuickAddOffer {
  kcal: number;
  /** Empty when only the calories were typed. */
  name: string;
}

export interface FoodQuery {
  text: string;
  /** One for each food. A final amount whose food is not typed yet is omitted. */
  phrases: FoodPhrase[];
  quickAdd: QuickAddOffer | null;
}

function parseQuickAdd(text: string): QuickAddOffer | null {
  const [, leadingKcal, followingName = ''] = LEADING_KCAL_PATTERN.exec(text) ?? [];
  if (leadingKcal) return { kcal: parseLargeQuantity(leadingKcal), name: followingName };
  const [, name = '', trailingKcal] = TRAILING_KCAL_PATTERN.exec(text) ?? [];
  return trailingKcal ? { kcal: parseLargeQuantity(trailingKcal), name } : null;
}

function isBareQuantity(text: string): boolean {
  return parseLeadingQuantity(text).at(-1)?.foodText === '';
}

/** Whether `nextText` starts another food: it has its own amount and `previousText` is complete. */
function isPhraseBoundary(previousText: string, separator: string, nextText: string): boolean {
  const previous = parseFoodPhrase(previousText);
  const next = parseFoodPhrase(nextText);
  if (previous.foodText === '') return false;
  const hasAmountAndFood = next.amount !== null && next.foodText !== '';
  if (separator === ' ') return hasAmountAndFood && parseLeadingQuantity(previousText).length > 0;
  // An amount alone belongs to the previous food when that has none: "chicken, 150g".
  return hasAmountAndFood || (isBareQuantity(nextText) && previous.amount !== null);
}

function splitPhrases(text: string, separatorPattern: RegExp): string[] {
  const [firstPart = '', ...otherParts] = text.split(separatorPattern);
  const phraseTexts: string[] = [];
  let currentText = firstPart;
  for (let index = 0; index < otherParts.length; index += 2) {
    const [separator = '', nextText = ''] = otherParts.slice(index, index + 2);
    if (isPhraseBoundary(currentText, separator, nextText)) {
      phraseTexts.push(currentText);
      currentText = nextText;
    } else {
      currentText += separator + nextText;
    }
  }
  return [...phraseTexts, currentText];
}

function normalizeQuery(text: string): string {
  return normalizeQuantities(text.slice(0, QUERY_MAX_LENGTH)).replace(
    TRAILING_SEPARATOR_PATTERN,
    '',
  );
}

/** Splits `typedText` into foods, only where a new amount follows: "mac and cheese" is one food. */
export function parseFoodQuery(typedText: string): FoodQuery {
  const text = normalizeQuery(typedText);
  const phrases = splitPhrases(text, SEPARATOR_PATTERN)
    .flatMap((phraseText) => splitPhrases(phraseText, SPACE_BEFORE_NUMBER_PATTERN))
    .filter((phraseText, index) => index === 0 || !isBareQuantity(phraseText))
    .map(parseFoodPhrase);
  const quickAdd = phrases.length === 1 ? parseQuickAdd(text) : null;
  // A bare number is still searched, because it can be the name of a food.
  const hasKcalWord = quickAdd !== null && /[a-z]/i.test(text);
  return { text, phrases: hasKcalWord ? [parseFoodPhrase(quickAdd.name)] : phrases, quickAdd };
}
