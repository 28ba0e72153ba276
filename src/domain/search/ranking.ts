import type { SearchName } from './searchName';
import { equalsTerms, type SearchTerm } from './searchTerm';

const POINTS = {
  /** Shared between the terms. */
  wholeWords: 40,
  prefixes: 25,
  /** In proportion to the part of the name that the terms cover. */
  coverage: 20,
  headToken: 10,
  exactName: 30,
  /** For rank 1. The points fall with the logarithm of the rank, to about 30 at rank 1,000. */
  staple: 70,
  stapleRankDecay: 6,
  branded: -15,
  descriptionOnly: -100,
} as const;

/** An alias counts almost as the name when the query is all of it, and much less otherwise. */
const EXACT_ALIAS_WEIGHT = 0.8;
const PARTIAL_ALIAS_WEIGHT = 0.6;

export interface Popularity {
  /** 1 for the most everyday food, and null for a food that is not a staple. */
  rank: number | null;
  isBranded: 0 | 1;
}

function scoreName({ tokens, headToken }: SearchName, terms: readonly SearchTerm[]): number {
  let score = 0;
  for (const term of terms) {
    const wholeToken = tokens.find((token) => term.tokens.includes(token));
    const matchedToken = wholeToken ?? tokens.find((token) => token.startsWith(term.prefix));
    if (matchedToken === undefined) continue;
    score += (wholeToken === undefined ? POINTS.prefixes : POINTS.wholeWords) / terms.length;
    const typedShare = wholeToken === undefined ? term.prefix.length / matchedToken.length : 1;
    score += (typedShare * POINTS.coverage) / Math.max(tokens.length, terms.length);
    if (matchedToken === headToken) score += typedShare * POINTS.headToken;
  }
  return score;
}

/** Scores the best of `names`, which holds the name of a food and then its aliases. */
export function scoreMatch(names: readonly SearchName[], terms: readonly SearchTerm[]): number {
  const scores = names.map((name, index) => {
    const isExact = equalsTerms(name.tokens, terms);
    const score = scoreName(name, terms) + (isExact ? POINTS.exactName : 0);
    if (index === 0) return score;
    return score * (isExact ? EXACT_ALIAS_WEIGHT : PARTIAL_ALIAS_WEIGHT);
  });
  return Math.max(...scores) || POINTS.descriptionOnly;
}

export function scorePopularity({ rank, isBranded }: Popularity): number {
  if (rank !== null) return POINTS.staple - POINTS.stapleRankDecay * Math.log(rank);
  return isBranded ? POINTS.branded : 0;
}

/** Scores a food of the user's like a staple whose rank is its order of last use. */
export function scoreRecency(recencyIndex: number): number {
  return scorePopularity({ rank: recencyIndex + 1, isBranded: 0 });
}
