import { DISH_ID_PREFIX } from '../src/domain/food/catalogFood';
import type { Nutrients } from '../src/domain/nutrition/nutrients';
import { type CatalogRow, encodeDensity, encodePortions } from './catalogRow';
import { createAliases } from './names/aliases';
import { calculateNutrientDensity } from './nutrientDensity';
import { selectBaseUnit } from './portions/density';
import type { Dish } from './sources/curatedTables';
import { getUsdaFood, type UsdaFoodIndex } from './sources/usdaFoods';

interface RecipeTotals extends Nutrients {
  /** In the dish's `baseUnit`. */
  amount: number;
}

/** In a drink, a liquid ingredient adds its volume and any other ingredient adds 1 ml a gram. */
function sumIngredients(dish: Dish, foods: UsdaFoodIndex): RecipeTotals {
  const totals: RecipeTotals = { amount: 0, kcal: 0, proteinG: 0, carbG: 0, fatG: 0 };
  for (const [ndbNumber, grams] of dish.ingredients) {
    const food = getUsdaFood(foods, ndbNumber);
    totals.amount += dish.baseUnit === 'ml' ? grams / selectBaseUnit(food).gramsPerBaseUnit : grams;
    for (const nutrient of ['kcal', 'proteinG', 'carbG', 'fatG'] as const) {
      totals[nutrient] += (food.nutrientsPer100Grams[nutrient] * grams) / 100;
    }
  }
  return dish.cookedGrams === '' ? totals : { ...totals, amount: dish.cookedGrams };
}

export function createDishRow(dish: Dish, foods: UsdaFoodIndex): CatalogRow {
  const totals = sumIngredients(dish, foods);
  const totalGrams = dish.ingredients.reduce((sum, [, grams]) => sum + grams, 0);
  return {
    id: DISH_ID_PREFIX + dish.slug,
    ndbNumber: '',
    name: dish.name,
    description: `Typical recipe: ${dish.description}`,
    aliases: createAliases(dish.name, dish.aliases),
    emoji: dish.emoji,
    rank: null,
    isBranded: 0,
    ...calculateNutrientDensity(totals, totals.amount, dish.baseUnit),
    gramsPerMl: encodeDensity({
      baseUnit: dish.baseUnit,
      gramsPerBaseUnit: totalGrams / totals.amount,
    }),
    portions: encodePortions(
      dish.portions.map(([label, recipeMultiple]) => ({
        label,
        amount: totals.amount * recipeMultiple,
      })),
    ),
  };
}
