import type { NumberFormatter } from '../locale/numberFormatter';
import type { NutrientDensity } from './food';
import { calculateNutrients, isBaseUnitPortion, type Serving } from './serving';
import { formatServingAmount } from './servingText';

/** Formats the line under a food's name: `Whole milk · 61 kcal per 100 g`. */
export function formatFoodSummary(
  food: NutrientDensity & { description?: string },
  formatter: NumberFormatter,
): string {
  const energyText = `${formatter.formatNumber(food.kcalPer100)} kcal per 100 ${food.baseUnit}`;
  return food.description ? `${food.description} · ${energyText}` : energyText;
}

/** Formats the line under a serving: `300 g · 183 kcal`. A serving in g or ml has only the kcal. */
export function formatServingDetail(
  density: NutrientDensity,
  serving: Serving,
  formatter: NumberFormatter,
): string {
  const kcalText = `${formatter.formatNumber(calculateNutrients(density, serving).kcal)} kcal`;
  if (isBaseUnitPortion(serving.portion)) return kcalText;
  return `${formatServingAmount(serving, density.baseUnit, 'metric', formatter)} · ${kcalText}`;
}
