import type { MealSlot } from '../../domain/diary/diaryEntry';
import { SavedMealsScreen } from '../../screens/diary/SavedMealsScreen';
import { Stack } from '../stack';

export type DiaryParams = {
  SavedMeals: { slot: MealSlot };
};

export const diaryRoutes = <Stack.Screen name="SavedMeals" component={SavedMealsScreen} />;
