import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectDaySummaries } from '../database/daySummaryRepository';
import { DAYS_PER_WEEK, getWeekday, getWeekStart, type LocalDate } from '../domain/dates/localDate';
import type { DaySummary } from '../domain/nutrition/daySummary';
import { useServices } from './useServices';

function useWeekQuery<Data = DaySummary[]>(
  date: LocalDate,
  select?: (summaries: DaySummary[]) => Data,
): UseQueryResult<Data> {
  const { database, locale } = useServices();
  const weekStart = getWeekStart(date, locale.firstWeekday);
  return useQuery({
    queryKey: ['daySummaries', 'week', weekStart],
    queryFn: () => selectDaySummaries(database, weekStart, DAYS_PER_WEEK),
    placeholderData: keepPreviousData,
    select,
  });
}

/** Reads the 7 days of the locale's week that contains `date`. */
export function useWeekSummaries(date: LocalDate): UseQueryResult<DaySummary[]> {
  return useWeekQuery(date);
}

/** Shares the query of its week, so changing `date` within a week needs no database call. */
export function useDaySummary(date: LocalDate): UseQueryResult<DaySummary> {
  return useWeekQuery(date, (summaries) => {
    // Matched by weekday, because `summaries` is the previous week while a new one loads.
    const summary = summaries.find((candidate) => getWeekday(candidate.date) === getWeekday(date));
    if (summary === undefined) throw new Error(`No day summary for date ${date}`);
    return summary;
  });
}
