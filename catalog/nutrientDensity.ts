import {
  type BaseUnit,
  hasValidMacroSum,
  KCAL_PER_100_RANGE,
  MACRO_PER_100_RANGE,
  type NutrientDensity,
} from '../src/domain/food/food';
import type { Nutrients } from '../src/domain/nutrition/nutrients';

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Scales the macros down to a sum of at most 100. A few USDA rows exceed it by rounding. */
function limitMacroSum(density: NutrientDensity): NutrientDensity {
  if (hasValidMacroSum(density)) return density;
  const { proteinPer100, carbPer100, fatPer100 } = density;
  const factor = MACRO_PER_100_RANGE.max / (proteinPer100 + carbPer100 + fatPer100);
  const scaleMacro = (value: number): number => Math.floor(value * factor * 100) / 100;
  return {
    ...density,
    proteinPer100: scaleMacro(proteinPer100),
    carbPer100: scaleMacro(carbPer100),
    fatPer100: scaleMacro(fatPer100),
  };
}

/** Converts the `nutrients` in `amount` of `baseUnit` to values per 100 that `foodSchema` accepts. */
export function calculateNutrientDensity(
  nutrients: Nutrients,
  amount: number,
  baseUnit: BaseUnit,
): NutrientDensity {
  const factor = 100 / amount;
  return limitMacroSum({
    baseUnit,
    kcalPer100: Math.min(Number((nutrients.kcal * factor).toFixed(1)), KCAL_PER_100_RANGE.max),
    proteinPer100: roundToHundredths(nutrients.proteinG * factor),
    carbPer100: roundToHundredths(nutrients.carbG * factor),
    fatPer100: roundToHundredths(nutrients.fatG * factor),
  });
}
