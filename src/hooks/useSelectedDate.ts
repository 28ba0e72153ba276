import type { LocalDate } from '../domain/dates/localDate';
import { useSelectedDateStore } from '../stores/selectedDateStore';
import { useToday } from './useToday';

/** The date shown by Today and Diary. It returns to today when the day changes. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const selection = useSelectedDateStore((state) => state.selection);
  function selectDate(date: LocalDate): void {
    useSelectedDateStore.setState({ selection: { date, selectedOn: today } });
  }
  return [selection?.selectedOn === today ? selection.date : today, selectDate];
}
