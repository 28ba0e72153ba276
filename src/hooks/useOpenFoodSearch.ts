import { getMealForTime, type Meal } from '../domain/diary/meal';
import { useStackNavigation } from '../navigation/stack';
import { useSelectedDate } from './useSelectedDate';
import { useServices } from './useServices';

/** Opens Food Search for the selected date. `meal` defaults to the one for the time of day. */
export function useOpenFoodSearch(): (meal?: Meal) => void {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const [date] = useSelectedDate();
  return (meal) =>
    navigation.navigate('FoodSearch', { date, meal: meal ?? getMealForTime(clock.getTime()) });
}
