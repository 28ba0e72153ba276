import { z } from 'zod';

export const mealSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);
export type Meal = z.infer<typeof mealSchema>;
export const MEALS = mealSchema.options;

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** Returns the meal that is usual at the local time of `timestamp` (epoch milliseconds). */
export function getMealForTime(timestamp: number): Meal {
  const hour = new Date(timestamp).getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}
