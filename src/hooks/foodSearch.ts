import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Meal } from '../domain/diary/meal';
import type { SearchOutcome } from '../domain/search/searchOutcome';
import type { SourceStatus } from '../usecases/search/readFoodSource';
import { searchFoods } from '../usecases/search/searchFoods';
import { listRecentFoods, suggestFoods } from '../usecases/search/suggestFoods';
import { useRefocusEffect } from './useRefocusEffect';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type SearchData = SearchOutcome & SourceStatus;

/**
 * Reads again when the screen regains focus, but not after a write. Logging a food changes its
 * rank, and rows that moved between two taps would make the second tap log another food.
 */
function useStableResults(
  keyParts: readonly string[],
  readResults: (signal: AbortSignal) => Promise<SearchData>,
): UseQueryResult<SearchData> {
  const query = useQuery({
    queryKey: ['foods', ...keyParts],
    queryFn: ({ signal }) => readResults(signal),
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  useRefocusEffect(() => query.refetch());
  return query;
}

/** Reads the results for `text`, or the suggestions for `meal` when `text` is blank. */
export function useFoodSearch(text: string, meal: Meal): UseQueryResult<SearchData> {
  const services = useServices();
  const today = useToday();
  const queryText = text.trim();
  return useStableResults(
    queryText === '' ? ['suggestions', meal] : ['search', queryText],
    (signal) =>
      queryText === ''
        ? suggestFoods(services, meal, today)
        : searchFoods(services, queryText, signal),
  );
}

export function useRecentFoods(): UseQueryResult<SearchData> {
  const services = useServices();
  return useStableResults(['recent'], () => listRecentFoods(services));
}

/** Preloads the search index on mount and when `addedCount` changes, ahead of the next keystroke. */
export function useSearchIndexPreload(addedCount: number): void {
  const { foodSource } = useServices();
  useEffect(() => {
    foodSource.preloadIndex().catch((error: unknown) => console.warn('preloadIndex failed', error));
  }, [foodSource, addedCount]);
}
