import type { CatalogPortion } from '../catalogRow';
import type { UsdaFood } from '../sources/usdaFoods';
import { selectBaseUnit } from './density';
import { createStandardPortion } from './standardMeasures';

/** Accepts a unit weight that `staples.csv` rounds to one decimal. */
const WEIGHT_TOLERANCE_GRAMS = 0.051;

function isUsdaWeight(grams: number, food: UsdaFood): boolean {
  return food.measures
    .flatMap((measure) => [measure.grams, measure.grams / measure.quantity])
    .some((usdaGrams) => Math.abs(usdaGrams - grams) <= WEIGHT_TOLERANCE_GRAMS);
}

/**
 * Resolves one item of a staple's `portions`: a standard measure id, or `label:grams` where `grams`
 * must be the weight of one of the food's USDA measures.
 */
export function resolveStaplePortion(definition: string, food: UsdaFood): CatalogPortion {
  const [label = '', gramsText] = definition.split(':');
  if (gramsText === undefined) return createStandardPortion(definition, food);

  const grams = Number(gramsText);
  if (!isUsdaWeight(grams, food)) {
    const usdaWeights = food.measures.map(
      (measure) => `${measure.quantity} ${measure.text} = ${measure.grams} g`,
    );
    throw new Error(
      `food ${food.ndbNumber}: portion "${definition}" matches no USDA weight (${usdaWeights.join('; ')})`,
    );
  }
  return { label, amount: grams / selectBaseUnit(food).gramsPerBaseUnit };
}
