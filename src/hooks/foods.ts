import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { deleteFood, selectFood, selectOwnFoods, upsertFood } from '../database/foodRepository';
import type { Food } from '../domain/food/food';
import { showToast } from '../stores/toastStore';
import {
  addCustomPortion,
  removeCustomPortion,
  type AddCustomPortionInput,
  type CustomPortionInput,
} from '../usecases/food/customPortions';
import { saveOwnFood, type SaveOwnFoodInput } from '../usecases/food/saveOwnFood';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

/** The data is null for a deleted food, and for a catalog food that has not been used yet. */
export function useStoredFood(foodId: string): UseQueryResult<Food | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['foods', 'byId', foodId],
    queryFn: () => selectFood(database, foodId),
  });
}

export function useOwnFoods(): UseQueryResult<Food[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['foods', 'ownList'], queryFn: () => selectOwnFoods(database) });
}

export function useSaveOwnFood(): Write<SaveOwnFoodInput, Food> {
  return useWrite(saveOwnFood, ['foods']);
}

export function useDeleteFoodWithUndo(): Write<Food> {
  const removeFood = useWrite(
    ({ database }, food: Food) => deleteFood(database, food.id),
    ['foods'],
  );
  const restoreFood = useWrite(
    ({ database }, food: Food) =>
      database.runTransaction((transaction) => upsertFood(transaction, food)),
    ['foods'],
  );
  return async (food) => {
    const result = await removeFood(food);
    if (result.isSuccess) {
      showToast({ message: `${food.name} deleted`, onUndo: () => restoreFood(food) });
    }
    return result;
  };
}

export function useAddCustomPortion(): Write<AddCustomPortionInput> {
  return useWrite(addCustomPortion, ['foods']);
}

export function useRemoveCustomPortionWithUndo(): Write<CustomPortionInput> {
  const removePortion = useWrite(removeCustomPortion, ['foods']);
  const addPortion = useAddCustomPortion();
  return async ({ food, portion }) => {
    const index = food.portions.findIndex(({ id }) => id === portion.id);
    const result = await removePortion({ food, portion });
    if (result.isSuccess) {
      showToast({
        message: `“${portion.label}” removed`,
        onUndo: () => addPortion({ food, portion, index }),
      });
    }
    return result;
  };
}
