import type { MealSlot } from '../../domain/diary/diaryEntry';

export type SearchParams = {
  FoodSearch: MealSlot;
};

export const searchRoutes = <></>;
