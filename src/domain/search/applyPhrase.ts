import { getDefaultServing, type Serving } from '../food/serving';
import type { Amount, Interpretation } from './amount';
import type { FoodMatch } from './foodMatch';
import type { FoodPhrase } from './foodPhrase';
import type { MatchResult } from './foodResult';
import { resolveServing } from './resolveServing';
import { createSearchTerms, startsWithTerms } from './searchTerm';

export interface PhraseMatches {
  phrase: FoodPhrase;
  /** The alternative of `phrase` whose text is the whole name of a food, if there is one. */
  wholeName?: Interpretation;
  matches: readonly FoodMatch[];
}

function applyAmount(match: FoodMatch, amount: Amount | null): Serving | null {
  if (amount !== null) return resolveServing(match, amount);
  return match.lastServing ?? getDefaultServing(match.food);
}

/** Whether `amount` differs from `nameAmount` only by naming a portion: "double espresso". */
function addsOnlyPortion(amount: Amount | null, nameAmount: Amount | null): boolean {
  if (amount?.kind !== 'portion') return false;
  return amount.words.length > 0 && amount.quantity === (nameAmount?.quantity ?? 1);
}

/**
 * Gives each match the typed amount, or else its last one. Words that begin the name of a food are
 * not an amount of it: "quarter pou" is a whole Quarter Pounder.
 */
export function applyPhrase({ phrase, wholeName, matches }: PhraseMatches): MatchResult[] {
  const alternatives = phrase.alternatives.map(({ amount, foodText }) => ({
    amount,
    terms: createSearchTerms(foodText),
  }));

  function findServing(match: FoodMatch): Serving | null {
    const typedServing = applyAmount(match, phrase.amount);
    const nameAlternative =
      wholeName ??
      alternatives.find(({ terms }) =>
        match.names.some((name) => startsWithTerms(name.tokens, terms)),
      );
    if (nameAlternative === undefined) return typedServing;
    if (typedServing && addsOnlyPortion(phrase.amount, nameAlternative.amount)) return typedServing;
    return applyAmount(match, nameAlternative.amount);
  }

  return matches.map((match) => ({ ...match, serving: findServing(match) }));
}
