import { formatNutrientTotals } from '../diary/diaryText';
import type { Food } from '../food/food';
import { calculateNutrients, type Serving } from '../food/serving';
import { formatServing } from '../food/servingText';
import type { NumberFormatter } from '../locale/numberFormatter';
import type { FoodResult, FoodSection } from './foodResult';
import { stemWord, tokenizeText } from './tokens';

/** Captures `2 large` and `eggs`. */
const SIZED_ITEM_PATTERN = /^(.+ (?:small|medium|large)) (\w+)$/;

/** Omits the noun after a size when the name of `food` has it: `2 large` of Boiled egg. */
function formatShortServing(food: Food, serving: Serving, formatter: NumberFormatter): string {
  const servingText = formatServing(serving, formatter);
  const [, sizeText, noun] = SIZED_ITEM_PATTERN.exec(servingText) ?? [];
  if (sizeText === undefined || noun === undefined) return servingText;
  return tokenizeText(food.name).includes(stemWord(noun)) ? sizeText : servingText;
}

/** Formats what one tap logs: `2 large · 155 kcal · 13 g protein`. */
export function formatResultAmount(
  { food, serving }: FoodResult,
  formatter: NumberFormatter,
): string {
  if (serving === null) return 'Choose an amount';
  const nutrientText = formatNutrientTotals([calculateNutrients(food, serving)], formatter);
  return `${formatShortServing(food, serving, formatter)} · ${nutrientText}`;
}

/** Omits the ingredients of a dish: `Typical recipe: oats and milk` becomes `Typical recipe`. */
export function formatShortDescription({ description }: Food): string {
  return description.replace(/^(Typical recipe):.*/, '$1');
}

/** The user knows the foods that they have logged, so these need one only when they share a name. */
export function needsDescription({ food }: FoodResult, { kind, results }: FoodSection): boolean {
  const isKnownFood = kind === 'personal' || kind === 'usual' || kind === 'recent';
  return (
    !isKnownFood || results.some((other) => other.food !== food && other.food.name === food.name)
  );
}
