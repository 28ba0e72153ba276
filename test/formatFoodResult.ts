import { formatServing } from '../src/domain/food/servingText';
import { createNumberFormatter } from '../src/domain/locale/numberFormatter';
import type { FoodResult } from '../src/domain/search/foodResult';
import { TEST_LOCALE } from './testLocale';

const formatter = createNumberFormatter(TEST_LOCALE);

/** Formats a result as `Egg: 2 large eggs`, or as `Egg: no amount` when it needs the picker. */
export function formatFoodResult({ food, serving }: FoodResult): string {
  return `${food.name}: ${serving ? formatServing(serving, formatter) : 'no amount'}`;
}
