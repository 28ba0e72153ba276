import { z } from 'zod';
import {
  nutrientDensitySchema,
  portionSchema,
  type Food,
  type NutrientDensity,
} from '../food/food';
import { calculateNutrients, type Serving } from '../food/serving';
import { nutrientsSchema } from '../nutrition/nutrients';

const servingSnapshotSchema = nutrientDensitySchema.extend({
  /** Not a foreign key: the food can be deleted while its snapshots remain. */
  foodId: z.string().min(1),
  portion: portionSchema,
  quantity: z.number().positive(),
});
export type ServingSnapshot = z.infer<typeof servingSnapshotSchema>;

/** An amount of a food, with everything needed to show and recalculate it without the food. */
export const foodSnapshotSchema = nutrientsSchema.extend({
  foodName: z.string().min(1),
  emoji: z.string().min(1),
  /** Null for a quick-add entry. */
  serving: servingSnapshotSchema.nullable(),
});
export type FoodSnapshot = z.infer<typeof foodSnapshotSchema>;

/** The part of a food that a snapshot copies. */
export type SnapshotSource = Pick<Food, 'id' | 'name' | 'emoji'> & NutrientDensity;

export function createFoodSnapshot(food: SnapshotSource, serving: Serving): FoodSnapshot {
  const { id, label, amount } = serving.portion;
  return {
    foodName: food.name,
    emoji: food.emoji,
    ...calculateNutrients(food, serving),
    serving: {
      foodId: food.id,
      portion: { id, label, amount },
      quantity: serving.quantity,
      baseUnit: food.baseUnit,
      kcalPer100: food.kcalPer100,
      proteinPer100: food.proteinPer100,
      carbPer100: food.carbPer100,
      fatPer100: food.fatPer100,
    },
  };
}
