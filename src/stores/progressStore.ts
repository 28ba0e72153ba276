import type { ChartPeriod } from '../domain/weight/chart/chartPeriod';
import { createStore } from './createStore';

interface ProgressState {
  period: ChartPeriod;
  /** The React key of the Progress screen's scroll view. */
  scrollViewKey: number;
}

export const useProgressStore = createStore<ProgressState>({ period: 30, scrollViewKey: 0 });

export function setChartPeriod(period: ChartPeriod): void {
  useProgressStore.setState({ period });
}

/** Returns Progress to its top, also while another screen covers it and it cannot be scrolled. */
export function resetProgressScroll(): void {
  useProgressStore.setState((state) => ({ scrollViewKey: state.scrollViewKey + 1 }));
}
