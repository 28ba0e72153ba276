import { useCallback, useSyncExternalStore } from 'react';
import type { LocalDate } from '../domain/dates/localDate';
import { getToday } from '../services/clock';
import type { Services } from '../services/services';
import { createRequiredContext } from './createRequiredContext';

const DATE_CHECK_INTERVAL_MS = 1000;

/** `useToday` returns the local date, and renders again when the day changes. */
export const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');

/** Supplies `TodayContext`. Polling also detects changes of the clock and the time zone. */
export function useObservedDate({ clock, operatingSystem }: Services): LocalDate {
  const subscribeToDate = useCallback(
    (checkDate: () => void) => {
      const intervalId = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
      const removeListener = operatingSystem.subscribeToForeground(checkDate);
      return () => {
        clearInterval(intervalId);
        removeListener();
      };
    },
    [operatingSystem],
  );
  return useSyncExternalStore(subscribeToDate, () => getToday(clock));
}
