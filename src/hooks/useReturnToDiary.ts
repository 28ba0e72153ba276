import type { MealSlot } from '../domain/diary/diaryEntry';
import { useStackNavigation } from '../navigation/stack';
import { useSelectedDate } from './useSelectedDate';

/** Returns the function that closes every stack screen and shows the Diary on `slot.date`. */
export function useReturnToDiary(): (slot: MealSlot) => void {
  const navigation = useStackNavigation();
  const [, selectDate] = useSelectedDate();
  return ({ date }) => {
    selectDate(date);
    navigation.popTo('Tabs', { screen: 'Diary' });
  };
}
