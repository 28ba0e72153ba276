import type { LocalDate } from '../domain/dates/localDate';
import { createStore } from './createStore';

interface DateSelection {
  date: LocalDate;
  /** The day on which the user made the selection. It expires with that day. */
  selectedOn: LocalDate;
  /** Epoch milliseconds. */
  selectedAt: number;
}

export const useSelectedDateStore = createStore<{ selection: DateSelection | null }>({
  selection: null,
});
