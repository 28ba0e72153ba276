import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectLatestWeightEntry } from '../database/weightRepository';
import type { WeightEntry } from '../domain/weight/weightEntry';
import { useServices } from './useServices';

export function useLatestWeightEntry(): UseQueryResult<WeightEntry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['weights', 'latest'],
    queryFn: () => selectLatestWeightEntry(database),
  });
}
