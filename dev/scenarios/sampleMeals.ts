import { createFoodSnapshot, type FoodSnapshot } from '../../src/domain/diary/foodSnapshot';
import type { Meal } from '../../src/domain/diary/meal';
import type { SavedMeal } from '../../src/domain/diary/savedMeal';
import { getDefaultServing } from '../../src/domain/food/serving';
import { SAMPLE_CATALOG_FOODS } from './sampleCatalogFoods';
import { SAMPLE_OWN_FOODS } from './sampleOwnFoods';

export const SAMPLE_FOODS = [...SAMPLE_CATALOG_FOODS, ...SAMPLE_OWN_FOODS];

/** Each quantity counts the default portion of its food. */
function createItems(quantitiesByFoodName: Record<string, number>): FoodSnapshot[] {
  return Object.entries(quantitiesByFoodName).map(([foodName, quantity]) => {
    const food = SAMPLE_FOODS.find(({ name }) => name === foodName);
    if (food === undefined) throw new Error(`SAMPLE_FOODS has no food with name "${foodName}"`);
    return createFoodSnapshot(food, { ...getDefaultServing(food), quantity });
  });
}

const EGG_BREAKFAST = createItems({ 'Boiled egg': 2, 'Wholemeal toast': 1, Cappuccino: 1 });
const SALMON_DINNER = createItems({ Salmon: 1, 'Boiled potato': 1, Broccoli: 1.5 });

/** The alternatives for each meal. One of each adds up to about 1,650 kcal. */
export const MEAL_VARIANTS: Record<Meal, readonly FoodSnapshot[][]> = {
  breakfast: [
    EGG_BREAKFAST,
    createItems({ Porridge: 1, Banana: 1, 'Coffee with milk': 1 }),
    createItems({ 'Fat-free Greek yoghurt': 1, Granola: 1, Blueberries: 1, 'Coffee with milk': 1 }),
    createItems({ 'Scrambled egg': 2, 'Wholemeal toast': 2, 'Coffee with milk': 1 }),
    createItems({ 'Homemade bircher': 1, Strawberries: 1, 'Tea with milk': 1 }),
  ],
  lunch: [
    createItems({ 'Chicken breast': 0.75, Quinoa: 1, 'Side salad': 1, Clementine: 1 }),
    createItems({ 'Chicken wrap': 1, 'Side salad': 1, Clementine: 1 }),
    createItems({ 'Tuna sandwich': 1, Carrot: 1, Apple: 1 }),
    createItems({ 'Lentil soup': 1, 'Sourdough bread': 1, 'Cottage cheese': 1, Clementine: 1 }),
    createItems({ 'Greek salad': 1, 'Chicken breast': 0.5, 'Tea with milk': 1 }),
  ],
  dinner: [
    SALMON_DINNER,
    createItems({ 'Spaghetti bolognese': 1, Parmesan: 1, 'Side salad': 1 }),
    createItems({ 'Chicken curry': 1, 'White rice': 1, Spinach: 1 }),
    createItems({ 'Chicken stir-fry': 1, 'Egg noodles': 0.75, Broccoli: 1 }),
    createItems({ Steak: 1, 'Sweet potato': 1.5, 'Green beans': 1 }),
    createItems({ 'Mum’s turkey chilli': 1, 'White rice': 1, 'Side salad': 1 }),
    createItems({ 'Cheese pizza': 2.5, 'Side salad': 1, 'Red wine': 1 }),
  ],
  snack: [
    createItems({ Apple: 1, Almonds: 0.5 }),
    createItems({ 'Gym protein bar': 1, 'Tea with milk': 1 }),
    createItems({ Latte: 1, 'Dark chocolate': 1 }),
    createItems({ Hummus: 3, Carrot: 2 }),
    createItems({ 'Fat-free Greek yoghurt': 1, Banana: 1 }),
  ],
};

export const SAMPLE_SAVED_MEALS: readonly Pick<SavedMeal, 'name' | 'items'>[] = [
  { name: 'Weekday breakfast', items: EGG_BREAKFAST },
  { name: 'Salmon supper', items: SALMON_DINNER },
];
