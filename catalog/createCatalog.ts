import { z } from 'zod';

import { createCatalogFood } from '../src/domain/food/catalogFood';
import { foodSchema } from '../src/domain/food/food';
import type { CatalogRow } from './catalogRow';
import { createDishRow } from './dishRows';
import { readDishes, readNameOverrides, readStaples } from './sources/curatedTables';
import { readUsdaFoods, type UsdaFoodIndex } from './sources/usdaFoods';
import { createOrdinaryRow, createStapleRow } from './usdaRows';

const BABY_FOOD_GROUP_CODE = '0300';

/** Ranks by tier; within a tier, staples precede dishes and each table keeps its line order. */
function createRankedRows(foods: UsdaFoodIndex): CatalogRow[] {
  return [
    ...readStaples().map((staple) => ({ tier: staple.tier, row: createStapleRow(staple, foods) })),
    ...readDishes().map((dish) => ({ tier: dish.tier, row: createDishRow(dish, foods) })),
  ]
    .sort((first, second) => first.tier - second.tier)
    .map(({ row }, index) => ({ ...row, rank: index + 1 }));
}

/**
 * Removes each unranked row that repeats an earlier row's name with the same nutrient values or the
 * same description. USDA lists many foods twice, differing only in salt or added vitamins.
 */
export function removeDuplicateRows(rows: CatalogRow[]): CatalogRow[] {
  const seenKeys = new Set<string>();
  return rows.filter((row) => {
    const keys = [
      [row.name, row.description].join('|'),
      [row.name, row.kcalPer100, row.proteinPer100, row.carbPer100, row.fatPer100].join('|'),
    ];
    if (row.rank === null && keys.some((key) => seenKeys.has(key))) return false;
    keys.forEach((key) => seenKeys.add(key));
    return true;
  });
}

function validateRow(row: CatalogRow): void {
  const result = foodSchema.safeParse(createCatalogFood(row));
  if (!result.success) throw new Error(`food ${row.id}: ${z.prettifyError(result.error)}`);
}

/** Returns staples and dishes by rank, then the other USDA foods by NDB number. */
export function createCatalog(): CatalogRow[] {
  const foods = readUsdaFoods();
  const rankedRows = createRankedRows(foods);
  const stapleNdbNumbers = new Set(rankedRows.map((row) => row.ndbNumber));
  const nameOverrides = readNameOverrides();
  const ordinaryRows = [...foods.values()]
    .filter(
      (food) => food.groupCode !== BABY_FOOD_GROUP_CODE && !stapleNdbNumbers.has(food.ndbNumber),
    )
    .map((food) => createOrdinaryRow(food, nameOverrides.get(food.ndbNumber)));

  const rows = removeDuplicateRows([...rankedRows, ...ordinaryRows]);
  rows.forEach(validateRow);
  return rows;
}
