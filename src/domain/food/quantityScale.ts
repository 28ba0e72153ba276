import { clampToRange, type NumberRange } from '../numbers/arithmetic';
import { convertRangeFromMetric } from '../units/units';
import type { Portion } from './food';
import {
  calculateDisplayAmount,
  EXACT_AMOUNT_RANGE,
  isBaseUnitPortion,
  isUnitPortion,
  QUANTITY_RANGE,
  QUANTITY_STEP,
  UNIT_PORTIONS,
  type Serving,
} from './serving';

interface QuantityScale {
  range: NumberRange;
  step: number;
  /** Common quantities, offered as shortcuts. */
  presets: readonly number[];
}

export function getQuantityScale(portion: Portion): QuantityScale {
  if (!isUnitPortion(portion)) {
    return { range: QUANTITY_RANGE, step: QUANTITY_STEP, presets: [0.5, 1, 2, 3, 4] };
  }
  if (isBaseUnitPortion(portion)) {
    return { range: EXACT_AMOUNT_RANGE, step: 5, presets: [50, 100, 150, 200, 250] };
  }
  const unit = { symbol: portion.label, metricValue: portion.amount, decimalCount: 1 };
  const range = convertRangeFromMetric(EXACT_AMOUNT_RANGE, unit);
  const isFluid = portion.id === UNIT_PORTIONS.imperial.ml.id;
  return { range, step: QUANTITY_STEP, presets: isFluid ? [4, 8, 12, 16, 20] : [1, 2, 4, 6, 8] };
}

/** Returns the next multiple of the portion's step in `direction`, clamped to its range. */
export function stepQuantity({ portion, quantity }: Serving, direction: 1 | -1): number {
  const { range, step } = getQuantityScale(portion);
  const stepIndex = direction > 0 ? Math.floor(quantity / step) : Math.ceil(quantity / step);
  return clampToRange((stepIndex + direction) * step, range);
}

/**
 * Returns the quantity after a change from `serving` to `nextPortion`. A unit portion keeps the
 * amount. A named portion keeps the count of another named portion, and otherwise starts at 1.
 */
export function convertQuantity(serving: Serving, nextPortion: Portion): number {
  if (!isUnitPortion(nextPortion)) return isUnitPortion(serving.portion) ? 1 : serving.quantity;
  const quantity = calculateDisplayAmount(serving, nextPortion);
  return clampToRange(quantity, getQuantityScale(nextPortion).range);
}
