import { equalsTerms, type SearchTerm } from './searchTerm';
import { tokenizeText } from './tokens';

const QUALIFIER_START_PATTERN = /[,(]| (?:with|without|in|on) /i;

/** The name of a food, or one of its aliases, in the form that search compares. */
export interface SearchName {
  tokens: string[];
  /** The noun that says what the food is: `milk` in "Oat milk", but `tea` in "Tea with milk". */
  headToken: string;
}

export function createSearchName(name: string): SearchName {
  const tokens = tokenizeText(name);
  const qualifierIndex = name.search(QUALIFIER_START_PATTERN);
  const subjectTokens = qualifierIndex < 0 ? tokens : tokenizeText(name.slice(0, qualifierIndex));
  return { tokens, headToken: subjectTokens.at(-1) ?? '' };
}

export function hasExactName(names: readonly SearchName[], terms: readonly SearchTerm[]): boolean {
  return names.some((name) => equalsTerms(name.tokens, terms));
}
