import type { Amount } from './amount';
import type { FoodPhrase } from './foodPhrase';
import { isPortionNoun, tokenizePortion } from './portionWords';
import { isStopWord, splitWords, stemWord } from './tokens';

/** Each variant costs a search, so longer texts get none. */
const MAX_WORD_COUNT = 5;
const MAX_COMPOUND_LENGTH = 16;
const MIN_WORD_LENGTH = 3;
/** Captures `latte` in "latte no foam". */
const EXCLUSION_PATTERN = /^(.+?),? (?:no|without) /i;

/** Returns `text` with two neighboring words joined, or with its only word split in two. */
export function listRespacedTexts(text: string): string[] {
  const words = splitWords(text);
  const [firstWord = '', ...otherWords] = words;
  if (words.length > MAX_WORD_COUNT || firstWord.length > MAX_COMPOUND_LENGTH) return [];
  if (otherWords.length > 0) {
    return otherWords.map(
      (_, index) => words.slice(0, index + 1).join(' ') + words.slice(index + 1).join(' '),
    );
  }
  const texts: string[] = [];
  for (let index = MIN_WORD_LENGTH; index <= firstWord.length - MIN_WORD_LENGTH; index++) {
    texts.push(`${firstWord.slice(0, index)} ${firstWord.slice(index)}`);
  }
  return texts;
}

/** Omitted text can belong to the amount, as in "2 slivers cake", so it has to name a portion. */
function requirePortionWords(amount: Amount | null, omittedText: string): Amount | null {
  const isPlainCount = amount?.kind === 'portion' && amount.words.length === 0;
  if (!isPlainCount && !/\d/.test(omittedText)) return amount;
  return {
    kind: 'portion',
    quantity: isPlainCount ? amount.quantity : 1,
    words: tokenizePortion(omittedText),
  };
}

/** Returns what to search for when `phrase` finds nothing: each word omitted, then the last alone. */
export function listSimilarPhrases(phrase: FoodPhrase): FoodPhrase[] {
  const { text, amount, foodText, alternatives } = phrase;
  if (foodText === '') {
    // The measure in "2 rashers" can also be the food.
    return alternatives
      .filter((alternative) => isPortionNoun(stemWord(alternative.foodText.toLowerCase())))
      .map((alternative) => ({ ...alternative, text, alternatives: [] }));
  }
  const [, includedText] = EXCLUSION_PATTERN.exec(foodText) ?? [];
  if (includedText !== undefined)
    return [{ text, amount, foodText: includedText, alternatives: [] }];
  const words = splitWords(foodText).filter((word) => !isStopWord(word));
  if (words.length < 2 || words.length > MAX_WORD_COUNT) return [];
  const omissions = words.map((word) => [word]);
  if (words.length > 2) omissions.push(words.slice(0, -1));
  return omissions.map((omittedWords) => ({
    text,
    foodText: words.filter((word) => !omittedWords.includes(word)).join(' '),
    amount: requirePortionWords(amount, omittedWords.join(' ')),
    alternatives: [],
  }));
}
