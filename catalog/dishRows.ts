import type { Nutrients } from '../src/domain/nutrition/nutrients';
import { type CatalogRow, encodePortions } from './catalogRow';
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
  return {
    id: `dish-${dish.slug}`,
    ndbNumber: '',
    name: dish.name,
    description: `Typical recipe: ${dish.description}`,
    aliases: createAliases(dish.name, dish.aliases),
    emoji: dish.emoji,
    rank: null,
    isBranded: 0,
    ...calculateNutrientDensity(totals, totals.amount, dish.baseUnit),
    portions: encodePortions(
      dish.portions.map(([label, recipeMultiple]) => ({
        label,
        amount: totals.amount * recipeMultiple,
      })),
    ),
  };
}
