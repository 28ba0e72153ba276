import type { Food } from '../food/food';
import { getDefaultServing, type Serving } from '../food/serving';
import type { FoodMatch } from './foodMatch';
import { restoreServing, type LoggedServing } from './loggedServing';

/** A food with the amount that one tap logs. */
export interface FoodResult {
  food: Food;
  /** Null when the typed amount does not apply to the food, so the user has to choose one. */
  serving: Serving | null;
}

export interface FoodSection {
  kind: 'personal' | 'catalog' | 'similar' | 'usual' | 'recent' | 'popular';
  results: FoodResult[];
}

export type MatchResult = FoodMatch & FoodResult;

/** Offers `food` at its last amount, or at its default portion. */
export function createSuggestion(food: Food, lastServing: LoggedServing | undefined): FoodResult {
  return { food, serving: restoreServing(food, lastServing) ?? getDefaultServing(food) };
}

/** Returns the food that the text most likely means: "butter" is not a recent "Peanut butter". */
export function findBestResult(results: readonly MatchResult[]): MatchResult | undefined {
  const exactResults = results.filter((result) => result.isExact);
  return exactResults.find((result) => result.serving !== null) ?? exactResults[0] ?? results[0];
}

/** Lets the amount decide between foods of one name: "bag of chips" is Crisps, not French fries. */
export function promoteLoggableResult(results: MatchResult[]): MatchResult[] {
  const bestResult = findBestResult(results);
  if (results[0]?.serving || !bestResult?.serving) return results;
  return [bestResult, ...results.filter((result) => result !== bestResult)];
}

/** Keeps only the first result for each food, and only the sections that still have one. */
export function omitRepeatedFoods(sections: readonly FoodSection[]): FoodSection[] {
  const allResults = sections.flatMap((section) => section.results);
  const isFirstOfFood = (result: FoodResult): boolean =>
    allResults.find(({ food }) => food.id === result.food.id) === result;
  return omitEmptySections(
    sections.map(({ kind, results }) => ({ kind, results: results.filter(isFirstOfFood) })),
  );
}

export function omitEmptySections(sections: readonly FoodSection[]): FoodSection[] {
  return sections.filter((section) => section.results.length > 0);
}
