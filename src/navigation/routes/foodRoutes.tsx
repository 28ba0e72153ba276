import type { DiaryEntry, MealSlot } from '../../domain/diary/diaryEntry';
import type { Food } from '../../domain/food/food';
import type { Serving } from '../../domain/food/serving';
import { EntryEditScreen } from '../../screens/food/EntryEditScreen';
import { FoodFormScreen } from '../../screens/food/FoodFormScreen';
import { OwnFoodsScreen } from '../../screens/food/OwnFoodsScreen';
import { PortionPickerScreen } from '../../screens/food/PortionPickerScreen';
import { QuickAddScreen } from '../../screens/food/QuickAddScreen';
import { Stack } from '../stack';

export type FoodParams = {
  /** With `shouldReturnOnSave`, saving leads to the previous screen instead of the Diary. */
  PortionPicker: { slot: MealSlot; food: Food; serving?: Serving; shouldReturnOnSave?: boolean };
  EntryEdit: { entry: DiaryEntry };
  /** With `slot`, saving leads to Portion Picker. Without `food`, it creates one. */
  FoodForm: { slot?: MealSlot; food?: Food; initialName?: string };
  QuickAdd: { slot: MealSlot; initialKcal?: number; initialName?: string };
  OwnFoods: undefined;
};

export const foodRoutes = (
  <>
    <Stack.Screen name="PortionPicker" component={PortionPickerScreen} />
    <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
    <Stack.Screen name="FoodForm" component={FoodFormScreen} />
    <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
    <Stack.Screen name="OwnFoods" component={OwnFoodsScreen} />
  </>
);
