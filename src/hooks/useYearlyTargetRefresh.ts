import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getYear } from '../domain/dates/localDate';
import { refreshTargets } from '../usecases/profile/refreshTargets';
import { refreshResources } from './queryClient';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Updates automatic targets for the user's age, at launch and when the year changes. */
export function useYearlyTargetRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const year = getYear(useToday());
  useEffect(() => {
    refreshTargets(services)
      .then((hasChanged) => refreshResources(queryClient, hasChanged ? ['daySummaries'] : []))
      .catch((error: unknown) => console.error(`Refreshing targets for ${year} failed`, error));
  }, [queryClient, services, year]);
}
