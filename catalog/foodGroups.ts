export interface FoodGroup {
  /** The description of a food whose USDA name has no further detail. */
  name: string;
  /** The emoji of a food that matches no emoji rule. */
  emoji: string;
  /** The most energy that a default portion may have. */
  maxDefaultKcal: number;
  /** The standard measure of a food with no USDA portion that can be the default. */
  servingMeasureId: string;
}

type FoodGroupRow = [name: string, emoji: string, maxDefaultKcal: number, servingMeasureId: string];

/** Keyed by USDA food group code. */
const FOOD_GROUPS: Record<string, FoodGroupRow> = {
  '0100': ['Dairy and eggs', '🥛', 300, 'serving-30'],
  '0200': ['Herbs and spices', '🌿', 30, 'serving-5'],
  '0400': ['Fats and oils', '🫗', 150, 'serving-15'],
  '0500': ['Poultry', '🍗', 600, 'serving-85'],
  '0600': ['Soups and sauces', '🥣', 400, 'serving-30'],
  '0700': ['Sausages and cold meats', '🌭', 400, 'serving-55'],
  '0800': ['Breakfast cereals', '🥣', 350, 'serving-45'],
  '0900': ['Fruit', '🍈', 320, 'serving-80'],
  '1000': ['Pork', '🥩', 650, 'serving-85'],
  '1100': ['Vegetables', '🥬', 360, 'serving-80'],
  '1200': ['Nuts and seeds', '🌰', 250, 'serving-30'],
  '1300': ['Beef', '🥩', 750, 'serving-85'],
  '1400': ['Drinks', '🥤', 500, 'serving-240'],
  '1500': ['Fish and seafood', '🐟', 450, 'serving-85'],
  '1600': ['Pulses and plant protein', '🫘', 400, 'serving-55'],
  '1700': ['Lamb, veal and game', '🥩', 650, 'serving-85'],
  '1800': ['Bakery', '🍞', 600, 'serving-30'],
  '1900': ['Sweets and desserts', '🍬', 350, 'serving-30'],
  '2000': ['Grains and pasta', '🌾', 300, 'serving-55'],
  '2100': ['Fast food', '🍔', 1300, 'serving-85'],
  '2200': ['Ready meals', '🍽️', 800, 'serving-240'],
  '2500': ['Snacks', '🍿', 400, 'serving-30'],
  '3500': ['Native American foods', '🍽️', 600, 'serving-85'],
  '3600': ['Restaurant food', '🍽️', 1000, 'serving-240'],
};

export function getFoodGroup(groupCode: string): FoodGroup {
  const row = FOOD_GROUPS[groupCode];
  if (!row) throw new Error(`groupCode ${groupCode} is not in FOOD_GROUPS`);
  const [name, emoji, maxDefaultKcal, servingMeasureId] = row;
  return { name, emoji, maxDefaultKcal, servingMeasureId };
}
