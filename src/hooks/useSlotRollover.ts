import { useEffect, useEffectEvent, useRef } from 'react';
import type { LocalDate } from '../domain/dates/localDate';
import type { MealSlot } from '../domain/diary/diaryEntry';
import { getMealForTime } from '../domain/diary/meal';
import { useServices } from './useServices';
import { useToday } from './useToday';

/**
 * Keeps a screen that logs to today on today when it stays open past midnight. If `slot` is on the
 * day that ended, `onRollover` receives the new date and the meal for the current time.
 */
export function useSlotRollover(
  slot: MealSlot | undefined,
  onRollover: (slot: MealSlot) => void,
): void {
  const { clock } = useServices();
  const today = useToday();
  const previousTodayRef = useRef(today);
  const handleDayChange = useEffectEvent((endedDate: LocalDate) => {
    if (slot?.date === endedDate)
      onRollover({ date: today, meal: getMealForTime(clock.getTime()) });
  });

  useEffect(() => {
    if (previousTodayRef.current !== today) handleDayChange(previousTodayRef.current);
    previousTodayRef.current = today;
  }, [today]);
}
