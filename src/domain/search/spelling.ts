import type { SearchTerm } from './searchTerm';
import { stemWord } from './tokens';

/** Shorter words and numbers have too many neighbors for a correction to be useful. */
const CORRECTABLE_WORD_PATTERN = /^\D{4,20}$/;

/** Returns the source of a regular expression for every text one typing error away from `word`. */
function createTypoPattern(word: string): string {
  const variants = [...word].flatMap((character, index) => {
    const start = word.slice(0, index);
    const end = word.slice(index + 1);
    const deletion = stemWord(start + end);
    const transposition = stemWord(start + end.charAt(0) + character + end.slice(1));
    return [deletion, transposition, `${start}\\S${end}`, `${start}\\S${character}${end}`];
  });
  return `(?:${variants.join('|')})`;
}

/** `vocabulary` holds every known token, with a space on each side. */
export function isKnownTerm({ prefix, tokens }: SearchTerm, vocabulary: string): boolean {
  return (
    vocabulary.includes(` ${prefix}`) || tokens.some((token) => vocabulary.includes(` ${token} `))
  );
}

/**
 * Replaces the tokens of `term` with their corrections, unless it matches as typed. Whole words are
 * preferred to prefixes, and an unchanged first letter to a changed one.
 */
export function correctTerm(term: SearchTerm, vocabulary: string): SearchTerm {
  const { prefix } = term;
  if (isKnownTerm(term, vocabulary) || !CORRECTABLE_WORD_PATTERN.test(prefix)) return term;

  const typoPattern = createTypoPattern(stemWord(prefix));
  const wholeWordPattern = new RegExp(`^${typoPattern}$`);
  const completions = (vocabulary.match(new RegExp(` ${typoPattern}\\S*`, 'g')) ?? []).map(
    (match) => match.trim(),
  );
  const wholeWords = completions.filter((token) => wholeWordPattern.test(token));
  const hasSameInitial = (token: string): boolean => token[0] === prefix[0];
  const preferences = [
    wholeWords.filter(hasSameInitial),
    completions.filter(hasSameInitial),
    wholeWords,
  ];
  const tokens = [...new Set(preferences.find((corrections) => corrections.length > 0))];
  const [firstToken] = tokens;
  return firstToken === undefined ? term : { prefix: firstToken, tokens };
}
