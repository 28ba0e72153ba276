import type { ChartPeriod } from '../domain/weight/chart/chartPeriod';
import { createStore } from './createStore';

export const useChartPeriodStore = createStore<{ period: ChartPeriod }>({ period: 30 });

export function setChartPeriod(period: ChartPeriod): void {
  useChartPeriodStore.setState({ period });
}
