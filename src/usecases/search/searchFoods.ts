import { parseFoodPhrase, type FoodPhrase } from '../../domain/search/foodPhrase';
import { parseFoodQuery, type FoodQuery } from '../../domain/search/foodQuery';
import { createSearchOutcome, type SearchOutcome } from '../../domain/search/searchOutcome';
import type { FoodSource } from '../../services/foodSource';
import { readFoodSource, type SearchServices, type SourceStatus } from './readFoodSource';
import { searchList } from './searchList';

/** Keeps the query in one piece when it is the name of a food, such as "Tea with 2 sugars". */
async function listPhrases(foodSource: FoodSource, query: FoodQuery): Promise<FoodPhrase[]> {
  const isOneFood = query.phrases.length > 1 && (await foodSource.hasFoodName(query.text));
  return isOneFood ? [parseFoodPhrase(query.text)] : query.phrases;
}

async function searchQuery(foodSource: FoodSource, query: FoodQuery): Promise<SearchOutcome> {
  const phrases = await listPhrases(foodSource, query);
  const lists = await Promise.all(phrases.map((phrase) => searchList(foodSource, phrase)));
  return createSearchOutcome(lists.flat(), query.quickAdd);
}

export function searchFoods(
  services: SearchServices,
  text: string,
  signal?: AbortSignal,
): Promise<SearchOutcome & SourceStatus> {
  const query = parseFoodQuery(text);
  return readFoodSource(services, ({ foodSource }) => searchQuery(foodSource, query), signal);
}
