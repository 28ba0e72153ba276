import { scaleUtc } from 'd3-scale';
import { getMonthStart } from '../../dates/calendarMonth';
import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import type { DateStyle } from '../../locale/dateFormatter';
import type { DateRange } from '../movingAverage';

const DAYS_PER_YEAR = 365;
const TARGET_TICK_COUNT = 5;

export type TickStyle = DateStyle | 'year';

interface DateAxis {
  tickDates: LocalDate[];
  tickStyle: TickStyle;
}

function selectTickStyle(tickDates: readonly LocalDate[], range: DateRange): TickStyle {
  if (tickDates.some((date) => date !== getMonthStart(date))) return 'dayMonth';
  if (countDaysBetween(range.startDate, range.endDate) < DAYS_PER_YEAR) return 'month';
  return tickDates.every((date) => date.endsWith('-01-01')) ? 'year' : 'shortMonthYear';
}

/** Returns at most `maxTickCount` evenly spaced days, weeks, months or years within `range`. */
export function createDateAxis(range: DateRange, maxTickCount: number): DateAxis {
  const candidateDates = scaleUtc()
    .domain([new Date(range.startDate), new Date(range.endDate)])
    .ticks(TARGET_TICK_COUNT)
    .map((tick) => tick.toISOString().slice(0, 10));
  const stride = Math.ceil(candidateDates.length / maxTickCount);
  const lastIndex = candidateDates.length - 1;
  const tickDates = candidateDates.filter((_, index) => (lastIndex - index) % stride === 0);
  return { tickDates, tickStyle: selectTickStyle(candidateDates, range) };
}
