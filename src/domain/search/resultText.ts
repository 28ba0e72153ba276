import { formatNutrientTotals } from '../diary/diaryText';
import type { Food } from '../food/food';
import { calculateNutrients } from '../food/serving';
import { formatServing } from '../food/servingText';
import type { NumberFormatter } from '../locale/numberFormatter';
import type { FoodResult } from './foodResult';

/** Formats what one tap logs: `2 large eggs · 155 kcal · 13 g protein`. */
export function formatResultAmount(
  { food, serving }: FoodResult,
  formatter: NumberFormatter,
): string {
  if (serving === null) return 'Choose an amount';
  const nutrientText = formatNutrientTotals([calculateNutrients(food, serving)], formatter);
  return `${formatServing(serving, formatter)} · ${nutrientText}`;
}

/** Omits the ingredients of a dish: `Typical recipe: oats and milk` becomes `Typical recipe`. */
export function formatShortDescription({ description }: Food): string {
  return description.replace(/^(Typical recipe):.*/, '$1');
}
