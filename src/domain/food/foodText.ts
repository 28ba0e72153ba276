import type { NumberFormatter } from '../locale/numberFormatter';
import type { NutrientDensity } from './food';

/** Formats the line under a food's name: `Whole milk · 61 kcal per 100 g`. */
export function formatFoodSummary(
  food: NutrientDensity & { description?: string },
  formatter: NumberFormatter,
): string {
  const energyText = `${formatter.formatNumber(food.kcalPer100)} kcal per 100 ${food.baseUnit}`;
  return food.description ? `${food.description} · ${energyText}` : energyText;
}
