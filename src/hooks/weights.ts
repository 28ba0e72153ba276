import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SqlExecutor } from '../database/sqlConnection';
import {
  selectChartReadings,
  selectLatestWeightEntry,
  selectWeightEntriesInRange,
  selectWeightEntriesUntil,
} from '../database/weightRepository';
import { addDays } from '../domain/dates/localDate';
import { getWindowStartDate, type DateRange } from '../domain/weight/movingAverage';
import type { WeightEntry, WeightReading } from '../domain/weight/weightEntry';
import {
  changeWeights,
  type WeightChangeOutcome,
  type WeightChanges,
} from '../usecases/weight/changeWeights';
import { maintainCurrentWeight } from '../usecases/weight/maintainCurrentWeight';
import { readWeightOverview, type WeightOverview } from '../usecases/weight/readWeightOverview';
import { useProfile } from './profile';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useWrite, type Write } from './useWrite';

const HISTORY_PAGE_SIZE = 150;
const MAX_DATE = '9999-12-31';

export interface WeightSeries<Entry = WeightEntry> {
  range: DateRange;
  /** Includes the 6 days before `range` that its first averages need. */
  entries: Entry[];
}

export function useLatestWeightEntry(): UseQueryResult<WeightEntry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['weights', 'latest'],
    queryFn: () => selectLatestWeightEntry(database),
  });
}

export function useWeightOverview(): UseQueryResult<WeightOverview | null> {
  const { database } = useServices();
  const { goalSetDate } = useProfile();
  const today = useToday();
  return useQuery({
    queryKey: ['weights', 'overview', goalSetDate, today],
    queryFn: () => readWeightOverview(database, goalSetDate, today),
    placeholderData: keepPreviousData,
  });
}

/** Keeps the previous range's series, marked `isPlaceholderData`, while a new range loads. */
function useSeriesQuery<Entry>(
  queryName: string,
  selectEntries: (executor: SqlExecutor, range: DateRange) => Promise<Entry[]>,
  range: DateRange,
): UseQueryResult<WeightSeries<Entry>> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['weights', queryName, range],
    queryFn: async () => {
      const queryRange = { ...range, startDate: getWindowStartDate(range.startDate) };
      return { range, entries: await selectEntries(database, queryRange) };
    },
    placeholderData: keepPreviousData,
    // Comparing thousands of rows with the previous result costs more than it saves.
    structuralSharing: false,
  });
}

/** The entries are oldest first. */
export function useWeightSeries(range: DateRange): UseQueryResult<WeightSeries> {
  return useSeriesQuery('entries', selectWeightEntriesInRange, range);
}

export function useChartSeries(range: DateRange): UseQueryResult<WeightSeries<WeightReading>> {
  return useSeriesQuery('chart', selectChartReadings, range);
}

/** Reads the entries in pages, newest first. */
export function useWeightHistory(): UseInfiniteQueryResult<WeightEntry[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['weights', 'history'],
    queryFn: ({ pageParam }) => selectWeightEntriesUntil(database, pageParam, HISTORY_PAGE_SIZE),
    initialPageParam: MAX_DATE,
    getNextPageParam: (page) => {
      const lastEntry = page[HISTORY_PAGE_SIZE - 1];
      return lastEntry && addDays(lastEntry.date, -1);
    },
    select: ({ pages }) => pages.flat(),
  });
}

export function useChangeWeights(): Write<WeightChanges, WeightChangeOutcome> {
  return useWrite(changeWeights, ['weights', 'profile', 'daySummaries']);
}

export function useMaintainCurrentWeight(): Write<void> {
  return useWrite(maintainCurrentWeight, ['profile', 'daySummaries']);
}
