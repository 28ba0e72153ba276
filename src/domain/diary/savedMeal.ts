import { z } from 'zod';
import { foodSnapshotSchema } from './foodSnapshot';

const NAME_MAX_LENGTH = 60;

const nameSchema = z
  .string()
  .trim()
  .min(1, 'Give this meal a name')
  .max(NAME_MAX_LENGTH, `Keep the name to ${NAME_MAX_LENGTH} characters or fewer`);

export const savedMealSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  /** Epoch milliseconds. */
  createdAt: z.number(),
  items: z.array(foodSnapshotSchema).min(1),
});
export type SavedMeal = z.infer<typeof savedMealSchema>;

type MealNameValues = Pick<SavedMeal, 'name'>;

/** Creates the schema of the name form. It rejects the names of `otherMeals`, in any letter case. */
export function createMealNameFormSchema(
  otherMeals: readonly MealNameValues[],
): z.ZodType<MealNameValues, MealNameValues> {
  const existingNames = new Set(otherMeals.map(({ name }) => name.toLowerCase()));
  return z.object({
    name: nameSchema.refine(
      (name) => !existingNames.has(name.toLowerCase()),
      'You already have a meal with this name',
    ),
  });
}
