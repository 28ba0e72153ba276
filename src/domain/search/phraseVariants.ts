import type { Amount } from './amount';
import type { FoodPhrase } from './foodPhrase';
import { tokenizePortion } from './measures';
import { isStopWord, splitWords } from './tokens';

/** Each variant costs a search, so longer texts get none. */
const MAX_WORD_COUNT = 5;
const MAX_COMPOUND_LENGTH = 16;
const MIN_WORD_LENGTH = 3;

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

/** The omitted word of "2 slivers cake" may be the measure, so the food must have that portion. */
function requirePortionWord(amount: Amount | null, word: string): Amount | null {
  if (amount?.kind !== 'portion') return amount;
  const canBeMeasure = amount.words.length === 0 || /\d/.test(word);
  return canBeMeasure ? { ...amount, words: [...amount.words, ...tokenizePortion(word)] } : amount;
}

/** Returns `phrase` without each one of its words in turn. */
export function listShorterPhrases(phrase: FoodPhrase): FoodPhrase[] {
  const words = splitWords(phrase.foodText).filter((word) => !isStopWord(word));
  if (words.length < 2 || words.length > MAX_WORD_COUNT) return [];
  return words.map((omittedWord, omittedIndex) => ({
    text: phrase.text,
    foodText: words.filter((_, index) => index !== omittedIndex).join(' '),
    amount: requirePortionWord(phrase.amount, omittedWord),
    alternatives: [],
  }));
}
