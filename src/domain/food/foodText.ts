import type { NumberFormatter } from '../locale/numberFormatter';
import type { UnitSystem } from '../units/units';
import type { NutrientDensity } from './food';
import { calculateNutrients, isBaseUnitPortion, isUnitPortion, type Serving } from './serving';
import { formatServingAmount } from './servingText';

/** Formats the line under a food's name: `Whole milk · 61 kcal per 100 g`. */
export function formatFoodSummary(
  food: NutrientDensity & { description?: string },
  formatter: NumberFormatter,
): string {
  const energyText = `${formatter.formatNumber(food.kcalPer100)} kcal per 100 ${food.baseUnit}`;
  return food.description ? `${food.description} · ${energyText}` : energyText;
}

/**
 * Formats the line under a serving: `300 g · 183 kcal`. The line never repeats the serving, so one
 * in g or ml has only the kcal, and one in oz or fl oz has its metric amount.
 */
export function formatServingDetail(
  density: NutrientDensity,
  serving: Serving,
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): string {
  const kcalText = `${formatter.formatNumber(calculateNutrients(density, serving).kcal)} kcal`;
  if (isBaseUnitPortion(serving.portion)) return kcalText;
  const amountSystem = isUnitPortion(serving.portion) ? 'metric' : unitSystem;
  return `${formatServingAmount(serving, density.baseUnit, amountSystem, formatter)} · ${kcalText}`;
}
