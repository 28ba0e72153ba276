import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteSavedMeal,
  selectSavedMeals,
  updateSavedMealName,
} from '../database/savedMealRepository';
import type { SavedMeal } from '../domain/diary/savedMeal';
import { saveMeal } from '../usecases/diary/saveMeal';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

export function useSavedMeals(): UseQueryResult<SavedMeal[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['savedMeals'], queryFn: () => selectSavedMeals(database) });
}

/** Stores a new saved meal, or restores a deleted one under its id. */
export function useInsertSavedMeal(): Write<SavedMeal> {
  return useWrite(saveMeal, ['savedMeals']);
}

export function useRenameSavedMeal(): Write<Pick<SavedMeal, 'id' | 'name'>> {
  return useWrite(({ database }, input) => updateSavedMealName(database, input), ['savedMeals']);
}

export function useDeleteSavedMeal(): Write<string> {
  return useWrite(({ database }, id) => deleteSavedMeal(database, id), ['savedMeals']);
}
