import {
  createListItems,
  isFoodList,
  isOneFood,
  isWholeFoodName,
  listSplits,
} from '../../domain/search/foodList';
import { parseFoodPhrase, type FoodPhrase } from '../../domain/search/foodPhrase';
import type { PhraseResults } from '../../domain/search/searchOutcome';
import type { FoodSource } from '../../services/foodSource';
import { searchPhrase } from './searchPhrase';

/** Divides `text` into the longest runs of parts that name a food: "fish and chips", "peas". */
async function searchParts(foodSource: FoodSource, text: string): Promise<PhraseResults[]> {
  const splits = text === '' ? [] : listSplits(text);
  for (const split of splits) {
    const part = await searchPhrase(foodSource, parseFoodPhrase(split.firstText));
    if (isWholeFoodName(part) || split === splits.at(-1)) {
      return [part, ...(await searchParts(foodSource, split.remainingText))];
    }
  }
  return [];
}

/** Searches `phrase` as one food, or else as a list without amounts: "eggs, toast and coffee". */
export async function searchList(
  foodSource: FoodSource,
  phrase: FoodPhrase,
): Promise<PhraseResults[]> {
  const whole = await searchPhrase(foodSource, phrase);
  if (listSplits(phrase.text).length === 1 || isOneFood(whole)) return [whole];
  const parts = await searchParts(foodSource, phrase.text);
  return isFoodList(whole, parts) ? createListItems(parts) : [whole];
}
