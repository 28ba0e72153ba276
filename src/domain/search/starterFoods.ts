import type { Meal } from '../diary/meal';

const CATALOG_IDS = {
  almonds: 'usda-12061',
  apple: 'usda-09003',
  bakedPotato: 'usda-11674',
  banana: 'usda-09040',
  boiledEgg: 'usda-01129',
  bolognese: 'dish-spaghetti-bolognese',
  broccoli: 'usda-11091',
  chickenBreast: 'usda-05064',
  chickenCurry: 'dish-chicken-curry',
  chickenSalad: 'dish-chicken-salad',
  coffee: 'dish-coffee-with-milk',
  crisps: 'usda-19411',
  darkChocolate: 'usda-19904',
  hamSandwich: 'dish-ham-sandwich',
  latte: 'dish-latte',
  pasta: 'usda-20121',
  pizza: 'usda-21299',
  porridge: 'dish-porridge',
  rice: 'usda-20045',
  salmon: 'usda-15237',
  tea: 'dish-tea-with-milk',
  toast: 'usda-18070',
  tomatoSoup: 'usda-06359',
  tunaSandwich: 'dish-tuna-sandwich',
  yoghurt: 'usda-01116',
} as const;

const STARTER_FOODS: Record<Meal, readonly (keyof typeof CATALOG_IDS)[]> = {
  breakfast: ['porridge', 'boiledEgg', 'toast', 'banana', 'yoghurt', 'coffee', 'tea'],
  lunch: [
    'chickenSalad',
    'hamSandwich',
    'tomatoSoup',
    'bakedPotato',
    'tunaSandwich',
    'apple',
    'yoghurt',
  ],
  dinner: [
    'chickenBreast',
    'rice',
    'pasta',
    'salmon',
    'broccoli',
    'bolognese',
    'chickenCurry',
    'pizza',
  ],
  snack: ['apple', 'banana', 'almonds', 'yoghurt', 'latte', 'darkChocolate', 'crisps'],
};

/** Returns the catalog ids of the foods suggested for `meal` before the user has a history. */
export function listStarterFoodIds(meal: Meal): string[] {
  return STARTER_FOODS[meal].map((name) => CATALOG_IDS[name]);
}
