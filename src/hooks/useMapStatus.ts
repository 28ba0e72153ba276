import { useQuery } from '@tanstack/react-query';
import type { MapStatus } from '../services/mapProvider';
import { useServices } from './useServices';

const OFFLINE_RETRY_INTERVAL_MS = 30_000;

/** Undefined until the first check ends. It is repeated when a map opens, and while offline. */
export function useMapStatus(): MapStatus | undefined {
  const { mapProvider } = useServices();
  return useQuery<MapStatus>({
    queryKey: ['device', 'mapStatus'],
    queryFn: () => mapProvider.prepareMap(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data === 'offline' ? OFFLINE_RETRY_INTERVAL_MS : false),
  }).data;
}
