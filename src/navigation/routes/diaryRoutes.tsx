import type { MealSlot } from '../../domain/diary/diaryEntry';

export type DiaryParams = {
  SavedMeals: { slot: MealSlot };
};

export const diaryRoutes = <></>;
