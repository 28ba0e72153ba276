import { parseLeadingAmount, parseLeadingQuantity } from './amount';
import { parseFoodPhrase } from './foodPhrase';
import { UNIT_SOURCE } from './measures';

/** Matches a connecting word, or punctuation other than a decimal comma. */
export const LIST_SEPARATOR_SOURCE =
  '[,;]? (?:and|with|plus|on|&) | ?[;+] ?| ?,(?!\\d) ?|(?<=\\D),';

/** Each captures its separator. They apply in turn, to the parts that the previous one left. */
const SEPARATOR_PATTERNS = [
  new RegExp(`(${LIST_SEPARATOR_SOURCE})`, 'i'),
  // The space before a number: "100g chicken 200g rice".
  /(?<!\d|\d ?x)( )(?=\d)/i,
  // The space after a weight: "chicken 100g rice 200g".
  new RegExp(`(?<=\\d ?${UNIT_SOURCE})( )`, 'i'),
];

function isAmountOnly(text: string): boolean {
  return parseLeadingQuantity(text).at(-1)?.foodText === '';
}

/** A final portion noun without a number, as in "nut bar", does not count as an amount. */
function hasAmountAndFood(text: string): boolean {
  const { amount, foodText } = parseFoodPhrase(text);
  const isExplicit = /\d/.test(text) || parseLeadingAmount(text).length > 0;
  return amount !== null && foodText !== '' && isExplicit;
}

function isPhraseBoundary(previousText: string, separator: string, nextText: string): boolean {
  if (separator === ' ') return hasAmountAndFood(nextText) && hasAmountAndFood(previousText);
  // An amount alone belongs to the previous food when that has none: "chicken, 150g".
  return hasAmountAndFood(nextText) || (isAmountOnly(nextText) && hasAmountAndFood(previousText));
}

function splitAtBoundaries(text: string, separatorPattern: RegExp): string[] {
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

/**
 * Splits `text` only where a new amount follows, so "mac and cheese" stays whole. Omits a final
 * quantity whose food is not typed yet.
 */
export function splitPhrases(text: string): string[] {
  const phraseTexts = SEPARATOR_PATTERNS.reduce(
    (parts, pattern) => parts.flatMap((part) => splitAtBoundaries(part, pattern)),
    [text],
  );
  const isUnfinished = parseLeadingQuantity(phraseTexts.at(-1) ?? '')[0]?.foodText === '';
  return isUnfinished && phraseTexts.length > 1 ? phraseTexts.slice(0, -1) : phraseTexts;
}
