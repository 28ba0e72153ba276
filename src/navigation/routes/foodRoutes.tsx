import type { DiaryEntry, MealSlot } from '../../domain/diary/diaryEntry';
import type { Food } from '../../domain/food/food';
import type { Serving } from '../../domain/food/serving';

export type FoodParams = {
  PortionPicker: { slot: MealSlot; food: Food; serving?: Serving };
  EntryEdit: { entry: DiaryEntry };
  /** With `slot`, saving leads to Portion Picker. Without `food`, it creates one. */
  FoodForm: { slot?: MealSlot; food?: Food; initialName?: string };
  QuickAdd: { slot: MealSlot; initialKcal?: number };
  OwnFoods: undefined;
};

export const foodRoutes = <></>;
