import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { selectDailySteps } from '../database/stepsRepository';
import { addDays, DAYS_PER_WEEK, listDates, type LocalDate } from '../domain/dates/localDate';
import type { DailySteps } from '../domain/steps/dailySteps';
import { refreshSteps, type StepStatus } from '../usecases/steps/refreshSteps';
import { useServices } from './useServices';
import { useToday } from './useToday';

const REFRESH_INTERVAL_MS = 15_000;

export interface StepWeek {
  dates: LocalDate[];
  /** A date without a count has no record. */
  records: DailySteps[];
  /** The record of the last of `dates`. */
  endRecord: DailySteps | undefined;
}

/** Reads the cached counts of the 7 days that end on `endDate`. */
export function useStepWeek(endDate: LocalDate): UseQueryResult<StepWeek> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['steps', 'week', endDate],
    queryFn: async () => {
      const startDate = addDays(endDate, 1 - DAYS_PER_WEEK);
      const records = await selectDailySteps(database, startDate, endDate);
      const endRecord = records.find((record) => record.date === endDate);
      return { dates: listDates(startDate, DAYS_PER_WEEK), records, endRecord };
    },
    placeholderData: keepPreviousData,
  });
}

/** Each fetch also copies the device's counts into the cache that `useStepWeek` reads. */
export function useStepStatus(refetchInterval: number | false = false): UseQueryResult<StepStatus> {
  const services = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['device', 'stepStatus', today],
    queryFn: async ({ client }) => {
      const status = await refreshSteps(services);
      await client.invalidateQueries({ queryKey: ['steps'] });
      return status;
    },
    placeholderData: keepPreviousData,
    refetchInterval,
  });
}

/** `useStepStatus` for a card: it refreshes on focus, and polls while the screen is focused. */
export function usePolledStepStatus(): UseQueryResult<StepStatus> {
  const isFocused = useIsFocused();
  const query = useStepStatus(isFocused && REFRESH_INTERVAL_MS);
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);
  return query;
}
