import { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. A write invalidates whole resources. */
export type Resource =
  | 'profile'
  | 'daySummaries'
  | 'diary'
  | 'foods'
  | 'savedMeals'
  | 'weights'
  | 'water'
  | 'reminders'
  | 'activities'
  | 'steps'
  | 'backup'
  | 'device';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
  }
}

/** Data is local and changes only through writes, so it is never stale and needs no network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
}
