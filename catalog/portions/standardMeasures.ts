import { z } from 'zod';

import { baseUnitSchema } from '../../src/domain/food/food';
import type { CatalogPortion } from '../catalogRow';
import { readTable } from '../sources/readTable';
import type { UsdaFood } from '../sources/usdaFoods';
import { calculateDensity, selectBaseUnit } from './density';

const standardMeasureSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1),
  amount: z.coerce.number().positive(),
  unit: baseUnitSchema,
  basis: z.string().min(1),
});

const STANDARD_MEASURES = readTable('standardMeasures.csv', standardMeasureSchema);

/** Converts a row of `standardMeasures.csv` to the base unit of `food`. */
export function createStandardPortion(measureId: string, food: UsdaFood): CatalogPortion {
  const measure = STANDARD_MEASURES.find(({ id }) => id === measureId);
  if (!measure) {
    throw new Error(
      `food ${food.ndbNumber}: measure "${measureId}" is not in standardMeasures.csv`,
    );
  }
  const gramsPerUnit = measure.unit === 'g' ? 1 : calculateDensity(food.measures);
  if (gramsPerUnit === undefined) {
    throw new Error(`food ${food.ndbNumber}: measure "${measureId}" needs a USDA volume measure`);
  }
  return {
    label: measure.label,
    amount: measure.amount * (gramsPerUnit / selectBaseUnit(food).gramsPerBaseUnit),
  };
}
