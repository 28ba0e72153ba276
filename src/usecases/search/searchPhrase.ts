import { selectLastServings } from '../../database/foodHistoryRepository';
import type { FoodMatch } from '../../domain/search/foodMatch';
import type { FoodPhrase } from '../../domain/search/foodPhrase';
import { applyPhrase } from '../../domain/search/foodResult';
import { listRespacedTexts, listShorterPhrases } from '../../domain/search/phraseVariants';
import type { PhraseResults } from '../../domain/search/searchOutcome';
import type { FoodSource } from '../../services/foodSource';
import type { SearchServices } from './readFoodSource';

interface PhraseMatches {
  phrase: FoodPhrase;
  matches: FoodMatch[];
}

/** Applies the first alternative of `phrase` whose text is the whole name of a food. */
async function preferWholeName(foodSource: FoodSource, phrase: FoodPhrase): Promise<FoodPhrase> {
  for (const alternative of phrase.alternatives) {
    if (await foodSource.hasFoodName(alternative.foodText)) {
      return { ...phrase, ...alternative, alternatives: [] };
    }
  }
  return phrase;
}

/** Finds "oat meal" and "icedcoffee", whose only error is a space. */
async function findRespacedMatches(foodSource: FoodSource, text: string): Promise<FoodMatch[]> {
  for (const respacedText of listRespacedTexts(text)) {
    if (await foodSource.hasFoodName(respacedText)) return foodSource.searchFoods(respacedText);
  }
  return [];
}

async function findSimilarMatches(
  foodSource: FoodSource,
  phrase: FoodPhrase,
): Promise<PhraseMatches> {
  const attempts: PhraseMatches[] = [];
  for (const shorterPhrase of listShorterPhrases(phrase)) {
    const matches = await foodSource.searchFoods(shorterPhrase.foodText);
    if (matches.some((match) => match.isExact)) return { phrase: shorterPhrase, matches };
    if (matches.length > 0) attempts.push({ phrase: shorterPhrase, matches });
  }
  return attempts[0] ?? { phrase, matches: [] };
}

/** Finds the foods for one phrase, each with the typed amount or else the last one used. */
export async function searchPhrase(
  { database, foodSource }: SearchServices,
  typedPhrase: FoodPhrase,
): Promise<PhraseResults> {
  const wholePhrase = await preferWholeName(foodSource, typedPhrase);
  let fullMatches = await foodSource.searchFoods(wholePhrase.foodText);
  if (fullMatches.length === 0) {
    fullMatches = await findRespacedMatches(foodSource, wholePhrase.foodText);
  }
  const isApproximate = fullMatches.length === 0;
  const { phrase, matches } = isApproximate
    ? await findSimilarMatches(foodSource, wholePhrase)
    : { phrase: wholePhrase, matches: fullMatches };

  const lastServings = await selectLastServings(
    database,
    matches.map(({ food }) => food.id),
  );
  return {
    phrase: wholePhrase,
    results: applyPhrase(matches, phrase, lastServings),
    isApproximate,
  };
}
