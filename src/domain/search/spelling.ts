import { matchesTerm, type SearchTerm } from './searchTerm';
import { stemWord } from './tokens';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter words and numbers have too many neighbors for a correction to be useful. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,16}$/;

/** Returns the stem of `term`, and every text that is one typing error away from it. */
export function listSpellingVariants(term: SearchTerm): string[] {
  const stem = stemWord(term.prefix);
  const variants = [stem, term.prefix];
  if (!CORRECTABLE_WORD_PATTERN.test(term.prefix)) return variants;

  for (let index = 0; index < stem.length; index++) {
    const start = stem.slice(0, index);
    const character = stem.charAt(index);
    const end = stem.slice(index + 1);
    variants.push(
      stemWord(start + end),
      stemWord(start + end.charAt(0) + character + end.slice(1)),
    );
    for (const letter of LETTERS) {
      variants.push(start + letter + end, start + letter + character + end);
    }
  }
  return variants;
}

/**
 * Replaces the tokens of `term` with their corrections from `vocabulary`, unless `term` matches it
 * as typed. Whole words are preferred to prefixes, and an unchanged first letter to a changed one.
 */
export function correctTerm(term: SearchTerm, vocabulary: readonly string[]): SearchTerm {
  if (vocabulary.some((token) => matchesTerm(token, term))) return term;

  const variants = new Set(listSpellingVariants(term));
  const typedLength = term.prefix.length;
  const wholeWords = vocabulary.filter((token) => variants.has(token));
  const completions = vocabulary.filter(
    (token) =>
      variants.has(token.slice(0, typedLength)) || variants.has(token.slice(0, typedLength + 1)),
  );
  const hasSameInitial = (token: string): boolean => token[0] === term.prefix[0];
  const tokens = [
    wholeWords.filter(hasSameInitial),
    completions.filter(hasSameInitial),
    wholeWords,
  ].find((corrections) => corrections.length > 0);
  return tokens === undefined ? term : { ...term, tokens };
}
