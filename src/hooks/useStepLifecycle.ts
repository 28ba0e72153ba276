import { useEffect, useEffectEvent } from 'react';
import { addLiveSteps } from '../database/stepsRepository';
import { getToday } from '../services/clock';
import { useStepStatus } from './steps';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

/** Refreshes the step cache on foreground, and records the `live` source. Mount it once. */
export function useStepLifecycle(): void {
  const { stepCounter } = useServices();
  const { data: status, refetch: refetchStatus } = useStepStatus();
  const isLive = status?.access === 'live';
  const writeLiveSteps = useWrite(
    ({ database, clock }, stepCount: number) => addLiveSteps(database, getToday(clock), stepCount),
    ['steps'],
  );
  const handleSteps = useEffectEvent(writeLiveSteps);

  useForegroundEffect(() => void refetchStatus());

  useEffect(() => {
    if (!isLive) return;
    return stepCounter.subscribeToSteps((stepCount) => void handleSteps(stepCount));
  }, [isLive, stepCounter]);
}
