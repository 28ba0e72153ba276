import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { selectActivity } from '../database/activityRepository';
import { selectTrackPoints } from '../database/trackPointRepository';
import type { Activity } from '../domain/tracking/activity';
import type { ActivityWeek } from '../domain/tracking/activityHistory';
import type { TrackPoint } from '../domain/tracking/trackPoint';
import { discardActivity, saveActivity } from '../usecases/tracking/finishRecording';
import { FIRST_PAGE_END_DATE, readHistoryPage } from '../usecases/tracking/readHistoryPage';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

export interface ActivityDetails {
  activity: Activity;
  points: TrackPoint[];
}

export function useActivityWeeks(): UseInfiniteQueryResult<ActivityWeek[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['activities', 'history'],
    queryFn: ({ pageParam }) => readHistoryPage(services, pageParam),
    initialPageParam: FIRST_PAGE_END_DATE,
    getNextPageParam: (page) => page.nextEndDate,
    select: ({ pages }) => pages.flatMap((page) => page.weeks),
  });
}

export function useActivityDetails(activityId: string): UseQueryResult<ActivityDetails> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['activities', 'details', activityId],
    queryFn: async ({ client, queryKey }) => {
      const activity = await selectActivity(database, activityId);
      if (activity) return { activity, points: await selectTrackPoints(database, activityId) };
      // The screen of a deleted activity keeps its content while it slides away.
      const previousDetails = client.getQueryData<ActivityDetails>(queryKey);
      if (previousDetails === undefined) throw new Error(`No activity has id ${activityId}`);
      return previousDetails;
    },
  });
}

export function useSaveActivity(): Write<string> {
  return useWrite(saveActivity, ['activities', 'daySummaries']);
}

export function useDiscardActivity(): Write<string> {
  return useWrite(discardActivity, ['activities', 'daySummaries']);
}
