import type { MealSlot } from '../../domain/diary/diaryEntry';
import { FoodSearchScreen } from '../../screens/search/FoodSearchScreen';
import { RecentFoodsScreen } from '../../screens/search/RecentFoodsScreen';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type SearchParams = {
  FoodSearch: MealSlot;
  RecentFoods: { slot: MealSlot };
};

export const searchRoutes = (
  <>
    <Stack.Screen name="FoodSearch" component={FoodSearchScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="RecentFoods" component={RecentFoodsScreen} />
  </>
);
