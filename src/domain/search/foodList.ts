import { isCatalogDish } from '../food/catalogFood';
import { findBestResult, type MatchResult } from './foodResult';
import type { PhraseResults } from './searchOutcome';
import { containsTerms, startsWithTerms } from './searchTerm';
import { LIST_SEPARATOR_SOURCE } from './splitPhrases';

/** Also matches the space before the count in "tea 2 sugars". */
const SEPARATOR_PATTERN = new RegExp(`${LIST_SEPARATOR_SOURCE}| (?=\\d+ [a-z]{4})`, 'gi');
/** Matches the end of "ham and egg sandwich", where "and" joins two fillings of one dish. */
const SECOND_FILLING_PATTERN =
  /^ (?:and|&) \w+ (?:sandwich|toastie|panini|wrap|roll|bagel|burger|pie|pasty|pizza|pasta|bake|soup|stew|curry|salad|omelette|omelet|quiche|cake|crumble|smoothie|juice)/i;
/** "Jacket potato with beans and cheese" has three parts. */
const MAX_PARTS_PER_NAME = 3;

export interface ListSplit {
  firstText: string;
  /** Empty when `firstText` ends the list. */
  remainingText: string;
}

/** Returns the ways to take the first food off `text`, the longest `firstText` first. */
export function listSplits(text: string): ListSplit[] {
  const splits = [...text.matchAll(SEPARATOR_PATTERN)]
    .filter(({ index }) => index > 0 && !SECOND_FILLING_PATTERN.test(text.slice(index)))
    .map((separator) => ({
      firstText: text.slice(0, separator.index),
      remainingText: text.slice(separator.index + separator[0].length),
    }));
  return [...splits, { firstText: text, remainingText: '' }].slice(0, MAX_PARTS_PER_NAME).reverse();
}

/** Whether the terms are all the words of a name of the food, in any order. */
function hasSameWords({ names, terms }: MatchResult): boolean {
  return names.some(({ tokens }) => tokens.length === terms.length && containsTerms(tokens, terms));
}

/** "soup, tomato" is Tomato soup, but "eggs, toast" is a list and not Eggs on toast. */
function isInvertedName(result: MatchResult): boolean {
  const lastToken = result.names[0]?.tokens.at(-1) ?? '';
  return hasSameWords(result) && startsWithTerms([lastToken], result.terms.slice(0, 1));
}

/** In a list, "egg, fried" is one food, but "bagel, smoked salmon" is two and not a dish. */
function matchesWholeName(result: MatchResult, foodText: string): boolean {
  if (!foodText.includes(',')) return hasSameWords(result);
  return isInvertedName(result) && !isCatalogDish(result.food);
}

/** As `matchesWholeName`, and also for an inverted dish and a name that is not fully typed. */
function matchesName(result: MatchResult, foodText: string): boolean {
  const { food, names, terms } = result;
  if (food.source === 'user') return true;
  return foodText.includes(',')
    ? isInvertedName(result) || food.name.toLowerCase().startsWith(foodText.toLowerCase())
    : hasSameWords(result) || names.some(({ tokens }) => startsWithTerms(tokens, terms));
}

function hasLoggableResult(
  { phrase, results, isApproximate }: PhraseResults,
  isMatch: typeof matchesName,
): boolean {
  if (isApproximate) return false;
  return results.some((result) => result.serving !== null && isMatch(result, phrase.foodText));
}

/** Whether the phrase is, or begins, the name of a food to which its amount applies. */
export function isOneFood(item: PhraseResults): boolean {
  return hasLoggableResult(item, matchesName);
}

/** As `isOneFood`, but not for the beginning of a name. */
export function isWholeFoodName(item: PhraseResults): boolean {
  return hasLoggableResult(item, matchesWholeName);
}

/** Whether `parts` are a better interpretation of a text than `whole`, which names no one food. */
export function isFoodList(whole: PhraseResults, parts: readonly PhraseResults[]): boolean {
  // Both parts of "cheese, cheddar" are Cheddar.
  const foodIds = new Set(parts.map(({ results }) => findBestResult(results)?.food.id));
  if (foodIds.size === 1) return false;
  return whole.isApproximate ? parts.filter(isOneFood).length >= 2 : parts.every(isWholeFoodName);
}

/** Milk without an amount is a splash after a drink. After another food its amount is unknown. */
function applySplash(result: MatchResult, isAfterDrink: boolean): MatchResult {
  const portion = result.food.portions.find(({ label }) => label === 'splash');
  if (portion === undefined) return result;
  return { ...result, serving: isAfterDrink ? { portion, quantity: 1 } : null };
}

/** Prepares `parts` for review, so that Add all logs no guessed food and no guessed milk. */
export function createListItems(parts: readonly PhraseResults[]): PhraseResults[] {
  return parts.map((part, index) => {
    const isNamed = part.results.some((result) => matchesName(result, part.phrase.foodText));
    const item = { ...part, isApproximate: part.isApproximate || !isNamed };
    const previousPart = parts[index - 1];
    if (previousPart === undefined || part.phrase.amount !== null) return item;
    const isAfterDrink = findBestResult(previousPart.results)?.food.baseUnit === 'ml';
    return { ...item, results: part.results.map((result) => applySplash(result, isAfterDrink)) };
  });
}
