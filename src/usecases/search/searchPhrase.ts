import type { Interpretation } from '../../domain/search/amount';
import { applyPhrase, type PhraseMatches } from '../../domain/search/applyPhrase';
import { findDryIngredientName } from '../../domain/search/dryIngredient';
import type { FoodMatch } from '../../domain/search/foodMatch';
import type { FoodPhrase } from '../../domain/search/foodPhrase';
import { promoteLoggableResult } from '../../domain/search/foodResult';
import { listRespacedTexts, listSimilarPhrases } from '../../domain/search/phraseVariants';
import type { PhraseResults } from '../../domain/search/searchOutcome';
import type { FoodSource } from '../../services/foodSource';

/** Up to this many inexact matches of several words can be a coincidence, as for "oat meal". */
const MAX_INCIDENTAL_MATCH_COUNT = 2;

async function findWholeName(
  foodSource: FoodSource,
  phrase: FoodPhrase,
): Promise<Interpretation | undefined> {
  for (const alternative of phrase.alternatives) {
    if (await foodSource.hasFoodName(alternative.foodText)) return alternative;
  }
  return undefined;
}

/** Searches for `text`, or for the food whose name differs from it only by a space. */
async function findMatches(foodSource: FoodSource, text: string): Promise<FoodMatch[]> {
  const matches = await foodSource.searchFoods(text);
  const incidentalCount = text.includes(' ') ? MAX_INCIDENTAL_MATCH_COUNT : 0;
  if (matches.length > incidentalCount || matches.some((match) => match.isExact)) return matches;
  for (const respacedText of listRespacedTexts(text)) {
    if (await foodSource.hasFoodName(respacedText)) return foodSource.searchFoods(respacedText);
  }
  return matches;
}

/** Replaces the catalog matches of "40g porridge" with those of its dry ingredient. */
async function findWeighedMatches(
  foodSource: FoodSource,
  interpretation: Interpretation,
): Promise<FoodMatch[]> {
  const matches = await findMatches(foodSource, interpretation.foodText);
  const ingredientName = findDryIngredientName(interpretation);
  if (ingredientName === undefined) return matches;
  const ingredientMatches = await foodSource.searchFoods(ingredientName);
  return [
    ...matches.filter(({ food }) => food.source === 'user'),
    ...ingredientMatches.filter(({ food }) => food.source !== 'user'),
  ];
}

async function findSimilarMatches(
  foodSource: FoodSource,
  phrase: FoodPhrase,
): Promise<PhraseMatches> {
  const attempts: PhraseMatches[] = [];
  for (const similarPhrase of listSimilarPhrases(phrase)) {
    const matches = await foodSource.searchFoods(similarPhrase.foodText);
    if (matches.some((match) => match.isExact)) return { phrase: similarPhrase, matches };
    if (matches.length > 0) attempts.push({ phrase: similarPhrase, matches });
  }
  return attempts[0] ?? { phrase, matches: [] };
}

/** Finds the foods for one phrase, each with the typed amount or else the last one used. */
export async function searchPhrase(
  foodSource: FoodSource,
  phrase: FoodPhrase,
): Promise<PhraseResults> {
  const wholeName = await findWholeName(foodSource, phrase);
  const matches = await findWeighedMatches(foodSource, wholeName ?? phrase);
  const isApproximate = matches.length === 0;
  const phraseMatches = isApproximate
    ? await findSimilarMatches(foodSource, phrase)
    : { phrase, wholeName, matches };
  return { phrase, results: promoteLoggableResult(applyPhrase(phraseMatches)), isApproximate };
}
