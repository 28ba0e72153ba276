import { isStopWord, splitWords, stemWord } from './tokens';

const MAX_TERM_COUNT = 12;
/** Methods that add no fat. The catalog describes most foods made by them only as cooked. */
const PLAIN_COOKING_METHODS = new Set(['baked', 'boiled', 'broiled', 'grilled', 'steamed']);

/** One word of a query. It matches a token that starts with `prefix` or is one of `tokens`. */
export interface SearchTerm {
  prefix: string;
  /** The stem of the word and any synonym, or its spelling corrections. */
  tokens: readonly string[];
}

/** Omits stop words, unless `text` has nothing else: `on` is also the start of `onion`. */
export function createSearchTerms(text: string): SearchTerm[] {
  const words = splitWords(text);
  const keywords = words.filter((word) => !isStopWord(word));
  const isCookingMethod = (word: string): boolean =>
    keywords.length > 1 && PLAIN_COOKING_METHODS.has(word);
  return (keywords.length > 0 ? keywords : words).slice(0, MAX_TERM_COUNT).map((word) => ({
    prefix: word,
    tokens: isCookingMethod(word) ? [word, 'cooked'] : [stemWord(word)],
  }));
}

/** Returns the longest text with which every token that matches the term starts. */
export function getSharedPrefix({ prefix, tokens }: SearchTerm): string {
  let sharedPrefix = prefix;
  for (const token of tokens) {
    while (!token.startsWith(sharedPrefix)) sharedPrefix = sharedPrefix.slice(0, -1);
  }
  return sharedPrefix;
}

export function matchesTerm(token: string, term: SearchTerm): boolean {
  return token.startsWith(term.prefix) || term.tokens.includes(token);
}

export function containsTerms(tokens: readonly string[], terms: readonly SearchTerm[]): boolean {
  return terms.every((term) => tokens.some((token) => matchesTerm(token, term)));
}

/** Whether `tokens` begin with `terms`, of which only the last can be incomplete. */
export function startsWithTerms(tokens: readonly string[], terms: readonly SearchTerm[]): boolean {
  return terms.every((term, index) => {
    const token = tokens[index] ?? '';
    return index === terms.length - 1 ? matchesTerm(token, term) : term.tokens.includes(token);
  });
}

export function equalsTerms(tokens: readonly string[], terms: readonly SearchTerm[]): boolean {
  return (
    tokens.length === terms.length &&
    tokens.every((token, index) => terms[index]?.tokens.includes(token))
  );
}
