import { QueryClient, type Query } from '@tanstack/react-query';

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

/** Resolves once the mounted queries of `resources` have been read again. */
export async function refreshResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  const isAffected = (query: Query): boolean => resources.includes(query.queryKey[0]);
  // Unmounted queries are removed, so that a screen never mounts with outdated data.
  queryClient.removeQueries({
    predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone does not restart a query's first read, which can predate the write.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ predicate: isAffected });
}
