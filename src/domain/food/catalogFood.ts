import type { Food, FoodPortion, NutrientDensity } from './food';

export const DISH_ID_PREFIX = 'dish-';

/** The columns of `assets/foods.csv` that describe a food. */
export interface CatalogRecord extends NutrientDensity {
  id: string;
  name: string;
  description: string;
  emoji: string;
  /** `label:amount` pairs joined by `|`, the default first. Empty for a food with no portion. */
  portions: string;
}

function parsePortions(foodId: string, encodedPortions: string): FoodPortion[] {
  if (encodedPortions === '') return [];
  return encodedPortions.split('|').map((pair) => {
    const [label = '', amount] = pair.split(':');
    return { id: `${foodId}:${label}`, label, amount: Number(amount), isCustom: false };
  });
}

/** Whether `food` is a catalog recipe of several USDA foods. */
export function isCatalogDish({ source, remoteId }: Food): boolean {
  return source === 'online' && remoteId !== null && remoteId.startsWith(DISH_ID_PREFIX);
}

/** Derives `Food.id` from the catalog id, so a search result and its stored copy share one id. */
export function createCatalogFood(record: CatalogRecord): Food {
  const id = `catalog:${record.id}`;
  return {
    id,
    name: record.name,
    description: record.description,
    emoji: record.emoji,
    source: 'online',
    remoteId: record.id,
    lastUsedAt: null,
    baseUnit: record.baseUnit,
    kcalPer100: record.kcalPer100,
    proteinPer100: record.proteinPer100,
    carbPer100: record.carbPer100,
    fatPer100: record.fatPer100,
    portions: parsePortions(id, record.portions),
  };
}
