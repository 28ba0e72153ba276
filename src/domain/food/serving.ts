import { isInRange, roundToDecimals } from '../numbers/arithmetic';
import type { Nutrients } from '../nutrition/nutrients';
import { GRAMS_PER_OUNCE, ML_PER_FLUID_OUNCE, type UnitSystem } from '../units/units';
import type { BaseUnit, Food, NutrientDensity, Portion } from './food';

/** Limits of the quantity of a named portion. */
export const QUANTITY_RANGE = { min: 0.25, max: 20 } as const;
export const QUANTITY_STEP = 0.25;
/** Limits of an amount in g or ml that is logged through a unit portion. */
export const EXACT_AMOUNT_RANGE = { min: 1, max: 2000 } as const;

const DEFAULT_EXACT_AMOUNT = 100;
const MIN_INTEGER_AMOUNT = 10;

/** An amount of a food: `quantity` times `portion`. */
export interface Serving {
  portion: Portion;
  quantity: number;
}

/** Portions of one unit of measure, which every food has. */
export const UNIT_PORTIONS: Record<UnitSystem, Record<BaseUnit, Portion>> = {
  metric: {
    g: { id: 'unit:g', label: 'g', amount: 1 },
    ml: { id: 'unit:ml', label: 'ml', amount: 1 },
  },
  imperial: {
    g: { id: 'unit:oz', label: 'oz', amount: GRAMS_PER_OUNCE },
    ml: { id: 'unit:floz', label: 'fl oz', amount: ML_PER_FLUID_OUNCE },
  },
};

export function isUnitPortion(portion: Portion): boolean {
  return portion.id.startsWith('unit:');
}

/** True for the g and ml portions. */
export function isBaseUnitPortion(portion: Portion): boolean {
  return isUnitPortion(portion) && portion.amount === 1;
}

/** Returns the size of `serving` in the food's base unit. */
function calculateServingAmount(serving: Serving): number {
  return serving.quantity * serving.portion.amount;
}

/**
 * Returns the size of `serving` in `unitPortion`, rounded for display. Amounts in g or ml from
 * `MIN_INTEGER_AMOUNT` are integers. Others have one decimal, or two below 0.1.
 */
export function calculateDisplayAmount(serving: Serving, unitPortion: Portion): number {
  const amount = calculateServingAmount(serving) / unitPortion.amount;
  if (isBaseUnitPortion(unitPortion) && amount >= MIN_INTEGER_AMOUNT) return Math.round(amount);
  return roundToDecimals(amount, amount < 0.1 ? 2 : 1);
}

export function calculateNutrients(density: NutrientDensity, serving: Serving): Nutrients {
  const amount = calculateServingAmount(serving);
  return {
    kcal: (amount * density.kcalPer100) / 100,
    proteinG: (amount * density.proteinPer100) / 100,
    carbG: (amount * density.carbPer100) / 100,
    fatG: (amount * density.fatPer100) / 100,
  };
}

export function getDefaultServing(food: Food): Serving {
  const [portion] = food.portions;
  return portion === undefined
    ? { portion: UNIT_PORTIONS.metric[food.baseUnit], quantity: DEFAULT_EXACT_AMOUNT }
    : { portion, quantity: 1 };
}

/**
 * Returns `serving` in the form in which it is logged. A quantity that a named portion does not
 * allow (1/3 cup, 30 grapes) becomes g or ml. Returns null outside `EXACT_AMOUNT_RANGE`.
 */
export function normalizeServing(serving: Serving, baseUnit: BaseUnit): Serving | null {
  const { portion, quantity } = serving;
  const isOnGrid =
    isInRange(quantity, QUANTITY_RANGE) && Number.isInteger(quantity / QUANTITY_STEP);
  if (!isUnitPortion(portion) && isOnGrid) return serving;

  const amount = calculateServingAmount(serving);
  if (!isInRange(amount, EXACT_AMOUNT_RANGE)) return null;
  return isUnitPortion(portion)
    ? serving
    : { portion: UNIT_PORTIONS.metric[baseUnit], quantity: amount };
}
