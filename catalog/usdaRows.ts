import type { NutrientDensity } from '../src/domain/food/food';
import { type CatalogRow, encodeDensity, encodePortions } from './catalogRow';
import { getFoodGroup } from './foodGroups';
import { createAliases } from './names/aliases';
import { hasBrand, isTrademarkName } from './names/brands';
import { findEmoji } from './names/emoji';
import { formatFoodName } from './names/formatFoodName';
import { calculateNutrientDensity } from './nutrientDensity';
import { selectBaseUnit } from './portions/density';
import { derivePortions } from './portions/derivePortions';
import { resolveStaplePortion } from './portions/staplePortions';
import type { Staple } from './sources/curatedTables';
import { getUsdaFood, type UsdaFood, type UsdaFoodIndex } from './sources/usdaFoods';

function convertNutrients(food: UsdaFood): NutrientDensity {
  const { baseUnit, gramsPerBaseUnit } = selectBaseUnit(food);
  return calculateNutrientDensity(food.nutrientsPer100Grams, 100 / gramsPerBaseUnit, baseUnit);
}

/** Creates the row of a USDA food that is not a staple; rules derive its text and portions. */
export function createOrdinaryRow(food: UsdaFood, nameOverride?: string): CatalogRow {
  const group = getFoodGroup(food.groupCode);
  const { name, description } = formatFoodName(food.longName, nameOverride);
  return {
    id: `usda-${food.ndbNumber}`,
    ndbNumber: food.ndbNumber,
    name,
    description: description || group.name,
    aliases: createAliases(name, ''),
    emoji: findEmoji(name, food.groupCode) ?? group.emoji,
    rank: null,
    isBranded: hasBrand(food.longName) ? 1 : 0,
    ...convertNutrients(food),
    gramsPerMl: encodeDensity(selectBaseUnit(food)),
    portions: encodePortions(derivePortions(food, name)),
  };
}

export function createStapleRow(staple: Staple, foods: UsdaFoodIndex): CatalogRow {
  const usdaFood = getUsdaFood(foods, staple.ndbNumber);
  const sourceMeasures = staple.measureSource
    ? getUsdaFood(foods, staple.measureSource).measures
    : [];
  const food = { ...usdaFood, measures: [...usdaFood.measures, ...sourceMeasures] };
  return {
    id: `usda-${food.ndbNumber}`,
    ndbNumber: food.ndbNumber,
    name: staple.name,
    description: staple.description,
    aliases: createAliases(staple.name, staple.aliases),
    emoji: staple.emoji,
    rank: null,
    isBranded: isTrademarkName(staple.name, food.longName) ? 1 : 0,
    ...convertNutrients(food),
    gramsPerMl: encodeDensity(selectBaseUnit(food)),
    portions: encodePortions(
      staple.portions.map((definition) => resolveStaplePortion(definition, food)),
    ),
  };
}
