import type { LocalDate } from '../domain/dates/localDate';
import { useSelectedDateStore } from '../stores/selectedDateStore';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useToday } from './useToday';

const SELECTION_TIMEOUT_MS = 30 * 60_000;

/** The date shown by Today and Diary. It returns to today when the day changes. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { clock } = useServices();
  const today = useToday();
  const selection = useSelectedDateStore((state) => state.selection);
  function selectDate(date: LocalDate): void {
    useSelectedDateStore.setState({
      selection: { date, selectedOn: today, selectedAt: clock.getTime() },
    });
  }
  return [selection?.selectedOn === today ? selection.date : today, selectDate];
}

/** Clears an old selection on foreground, so that a later visit logs to today. Mount it once. */
export function useSelectedDateExpiry(): void {
  const { clock } = useServices();
  useForegroundEffect(() => {
    const { selection } = useSelectedDateStore.getState();
    if (selection && clock.getTime() - selection.selectedAt > SELECTION_TIMEOUT_MS) {
      useSelectedDateStore.setState({ selection: null });
    }
  });
}
