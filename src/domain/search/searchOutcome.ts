import { suggestFoodName, type FoodPhrase } from './foodPhrase';
import type { QuickAddOffer } from './foodQuery';
import { omitEmptySections, type FoodSection, type MatchResult } from './foodResult';

export interface PhraseResults {
  phrase: FoodPhrase;
  results: MatchResult[];
  /** True when no food has every word. Any `results` then lack one of them. */
  isApproximate: boolean;
}

/** Everything that Food Search shows for one query. */
export interface SearchOutcome {
  sections: FoodSection[];
  /** The first match of a query, which is emphasized. Suggestions have none. */
  topFoodId?: string;
  /** Set instead of `sections` when the query names several foods. */
  reviewItems?: PhraseResults[];
  quickAdd?: QuickAddOffer;
  /** `amountOnly` is a query that stops after its amount, such as "2 cups of". */
  notice?: 'amountOnly' | 'noMatch';
  /** The name with which Create food starts. */
  newFoodName?: string;
}

function createSections({ results, isApproximate }: PhraseResults): FoodSection[] {
  if (isApproximate) return [{ kind: 'similar', results }];
  return [
    { kind: 'personal', results: results.filter((result) => result.isPersonal) },
    { kind: 'catalog', results: results.filter((result) => !result.isPersonal) },
  ];
}

export function createSearchOutcome(
  items: PhraseResults[],
  quickAdd: QuickAddOffer | null,
): SearchOutcome {
  const [item] = items;
  if (item === undefined || items.length > 1) return { sections: [], reviewItems: items };

  const outcome = {
    sections: omitEmptySections(createSections(item)),
    newFoodName: suggestFoodName(item.phrase),
  };
  if (quickAdd !== null) return { ...outcome, quickAdd };
  if (!item.isApproximate) return { ...outcome, topFoodId: item.results[0]?.food.id };
  const isAmountOnly = item.phrase.amount !== null && item.phrase.foodText === '';
  return { ...outcome, notice: isAmountOnly ? 'amountOnly' : 'noMatch' };
}
