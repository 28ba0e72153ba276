import { parseDecimal, parseGroupedNumber } from '../numbers/numberField';

const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const MULTIPLIERS = new Map([
  ['half', 1 / 2],
  ['third', 1 / 3],
  ['quarter', 1 / 4],
  ['couple', 2],
  ['dozen', 12],
]);

/** Regular expression sources, without capturing groups. */
export const NUMBER_SOURCE = '(?:\\d+(?:[.,]\\d*)?|[.,]\\d+)';
export const COUNT_SOURCE = `(?:\\d+|an?|${COUNT_WORDS.join('|')})`;
/** The numerator has one digit, because `80/20` and `50/50` are parts of names. */
const FRACTION_SOURCE = '(?:\\d+ )?\\d/[1-9]\\d*';
const MULTIPLE_SOURCE = `(?:(?:an?|one|two|three) )?(?:${[...MULTIPLIERS.keys()].join('|')})s?`;
const DIGIT_QUANTITY_SOURCE = `(?:${FRACTION_SOURCE}|${NUMBER_SOURCE})`;
export const QUANTITY_SOURCE = `(?:${DIGIT_QUANTITY_SOURCE}|(?:${MULTIPLE_SOURCE}|${COUNT_SOURCE})(?= |$))`;

const ADDED_FRACTION_PATTERN = new RegExp(
  `\\b(${COUNT_SOURCE}) (?:and|&) (a half|a quarter|three quarters|\\d/\\d)\\b`,
  'gi',
);
/** Matches "a cup and a half" before "of" or the end, unlike in "an egg and a half cup of rice". */
const DELAYED_HALF_PATTERN = new RegExp(
  `\\b(${COUNT_SOURCE}) (\\S+) and a half(?= of (?!an? )|$)`,
  'gi',
);

function parseQuantityWord(word: string): number {
  const [numerator = '', denominator] = word.split('/');
  if (denominator !== undefined) return Number(numerator) / Number(denominator);
  if (word === 'a' || word === 'an') return 1;
  return (
    parseDecimal(word) ?? MULTIPLIERS.get(word.replace(/s$/, '')) ?? COUNT_WORDS.indexOf(word) + 1
  );
}

/** Parses text that matches `QUANTITY_SOURCE`: `1,5`, `1 1/2`, `two`, `three quarters`. */
export function parseQuantity(text: string): number {
  const [first = 0, second] = text.toLowerCase().split(' ').map(parseQuantityWord);
  if (second === undefined) return first;
  return text.includes('/') ? first + second : first * second;
}

/** As `parseQuantity`, for g, ml and kcal, where `1,500` means 1500. */
export function parseLargeQuantity(text: string): number {
  return parseGroupedNumber(text) ?? parseQuantity(text);
}

function formatSum(countText: string, fractionText: string): string {
  return (parseQuantity(countText) + parseQuantity(fractionText)).toFixed(2);
}

/**
 * Rewrites the forms that `QUANTITY_SOURCE` lacks, so that no quantity contains "and", and
 * hyphenates those that only look like a quantity: "half fat", "2 or 3".
 */
export function normalizeQuantities(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD').replace('⁄', '/')} `)
    .replace(/×/g, ' x ')
    .replace(/~|\b(?:about|around|roughly|approx(?:imately|\.)?|some) /gi, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\bhalf (?:and|&|n) half\b/gi, 'half-and-half')
    .replace(/\b(half) (fat)\b/gi, '$1-$2')
    .replace(/(\d) (?:or|to) (\d)/gi, '$1-$2')
    .replace(/\bhalf (?:a )?dozen\b/gi, '6')
    .replace(ADDED_FRACTION_PATTERN, (_, count: string, fraction: string) =>
      formatSum(count, fraction),
    )
    .replace(
      DELAYED_HALF_PATTERN,
      (_, count: string, noun: string) => `${formatSum(count, 'half')} ${noun}`,
    );
}
