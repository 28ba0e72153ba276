import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocationAccess } from '../services/locationTracker';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

/** Android's quick settings switch location off and on without a foreground event. */
const ACCESS_CHECK_INTERVAL_MS = 3000;

export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { locationTracker } = useServices();
  const query = useQuery({
    queryKey: ['device', 'locationAccess'],
    queryFn: () => locationTracker.getAccess(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ACCESS_CHECK_INTERVAL_MS,
  });
  useForegroundEffect(() => void query.refetch());
  return query;
}

export function useRequestLocationAccess(): Write<void, LocationAccess> {
  return useWrite(({ locationTracker }) => locationTracker.requestAccess(), ['device']);
}
