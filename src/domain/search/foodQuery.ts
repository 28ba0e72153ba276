import { FOOD_NAME_MAX_LENGTH } from '../food/food';
import { parseFoodPhrase, type FoodPhrase } from './foodPhrase';
import { normalizeQuantities, NUMBER_SOURCE, parseLargeQuantity } from './quantity';
import { splitPhrases } from './splitPhrases';

export const QUERY_MAX_LENGTH = 250;

/** Matches a separator that nothing follows yet, and the first letters of "and". */
const TRAILING_SEPARATOR_PATTERN = /(?:[,;+ ]| (?:and|with|plus|&)|(?<!half) an?)+$/i;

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
  /** One for each food. */
  phrases: FoodPhrase[];
  quickAdd: QuickAddOffer | null;
}

function createOffer(kcalText: string, name = ''): QuickAddOffer {
  return { kcal: parseLargeQuantity(kcalText), name: name.slice(0, FOOD_NAME_MAX_LENGTH) };
}

function parseQuickAdd(text: string): QuickAddOffer | null {
  const [, leadingKcal, followingName] = LEADING_KCAL_PATTERN.exec(text) ?? [];
  if (leadingKcal) return createOffer(leadingKcal, followingName);
  const [, precedingName, trailingKcal] = TRAILING_KCAL_PATTERN.exec(text) ?? [];
  return trailingKcal ? createOffer(trailingKcal, precedingName) : null;
}

export function parseFoodQuery(typedText: string): FoodQuery {
  const normalizedText = normalizeQuantities(typedText.slice(0, QUERY_MAX_LENGTH));
  const text = normalizedText.replace(TRAILING_SEPARATOR_PATTERN, '');
  const phrases = splitPhrases(text).map(parseFoodPhrase);
  const quickAdd = phrases.length === 1 ? parseQuickAdd(text) : null;
  // A bare number is still searched, because it can be the name of a food.
  const hasKcalWord = quickAdd !== null && /[a-z]/i.test(text);
  return { text, phrases: hasKcalWord ? [parseFoodPhrase(quickAdd.name)] : phrases, quickAdd };
}
