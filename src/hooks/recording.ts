import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { selectActiveActivity } from '../database/activityRepository';
import type { Activity, ActivityType } from '../domain/tracking/activity';
import { calculateMovingSec, type Recording } from '../domain/tracking/recording';
import { pauseRecording, startRecording } from '../usecases/tracking/controlRecording';
import { finishRecording } from '../usecases/tracking/finishRecording';
import { readLiveRecording, type LiveRecording } from '../usecases/tracking/readLiveRecording';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

const POLL_INTERVAL_MS = 1000;
/** Shorter than a second, so that the displayed time never skips one. */
const CLOCK_CHECK_INTERVAL_MS = 250;

/** The unsaved activity. Unlike `useLiveRecording`, it does not follow the location fixes. */
export function useActiveActivity(): UseQueryResult<Activity | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['activities', 'active'],
    queryFn: () => selectActiveActivity(database),
  });
}

/** Polls the database, because the location task writes to it from outside React. */
export function useLiveRecording(): UseQueryResult<LiveRecording | null> {
  const services = useServices();
  return useQuery<LiveRecording | null>({
    queryKey: ['activities', 'live'],
    queryFn: ({ client, queryKey }) =>
      readLiveRecording(services, client.getQueryData<LiveRecording | null>(queryKey) ?? null),
    refetchInterval: ({ state }) =>
      state.data?.recording.state === 'recording' ? POLL_INTERVAL_MS : false,
    // `readLiveRecording` already reuses the unchanged parts of the route.
    structuralSharing: false,
  });
}

function subscribeToClock(checkClock: () => void): () => void {
  const intervalId = setInterval(checkClock, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the moving time, and renders again whenever it changes. */
export function useMovingSec(recording: Recording): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    calculateMovingSec(recording, clock.getTime()),
  );
}

export function useStartRecording(): Write<ActivityType, Recording['state']> {
  return useWrite(startRecording, ['activities']);
}

export function usePauseRecording(): Write<void> {
  return useWrite(pauseRecording, ['activities']);
}

export function useFinishRecording(): Write<void, string> {
  return useWrite(finishRecording, ['activities']);
}
