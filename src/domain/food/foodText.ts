import type { NumberFormatter } from '../locale/numberFormatter';
import type { UnitSystem } from '../units/units';
import type { NutrientDensity } from './food';
import {
  calculateNutrients,
  isBaseUnitPortion,
  isUnitPortion,
  UNIT_PORTIONS,
  type Serving,
} from './serving';
import { formatServingAmount } from './servingText';

/** Formats the line under a food's name: `61 kcal per 100 g · Whole milk`, `17 kcal per oz`. */
export function formatFoodSummary(
  food: NutrientDensity & { description?: string },
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): string {
  const portion = UNIT_PORTIONS[unitSystem][food.baseUnit];
  const isMetric = unitSystem === 'metric';
  const { kcal } = calculateNutrients(food, { portion, quantity: isMetric ? 100 : 1 });
  const referenceText = isMetric ? `100 ${portion.label}` : portion.label;
  const energyText = `${formatter.formatNumber(kcal)} kcal per ${referenceText}`;
  return food.description ? `${energyText} · ${food.description}` : energyText;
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
