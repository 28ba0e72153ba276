import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectDaySummaries } from '../database/daySummaryRepository';
import { DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../domain/dates/localDate';
import type { DaySummary } from '../domain/nutrition/daySummary';
import { useServices } from './useServices';

export function useDaySummary(date: LocalDate): UseQueryResult<DaySummary> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['daySummaries', 'day', date],
    queryFn: async () => {
      const [summary] = await selectDaySummaries(database, date, 1);
      if (summary === undefined) throw new Error(`No day summary for date ${date}`);
      return summary;
    },
    placeholderData: keepPreviousData,
  });
}

/** Reads the 7 days of the locale's week that contains `date`. */
export function useWeekSummaries(date: LocalDate): UseQueryResult<DaySummary[]> {
  const { database, locale } = useServices();
  const weekStart = getWeekStart(date, locale.firstWeekday);
  return useQuery({
    queryKey: ['daySummaries', 'week', weekStart],
    queryFn: () => selectDaySummaries(database, weekStart, DAYS_PER_WEEK),
    placeholderData: keepPreviousData,
  });
}
