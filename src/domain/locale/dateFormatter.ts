import { lightFormat } from 'date-fns/lightFormat';
import { countDaysBetween, getYear, type LocalDate } from '../dates/localDate';
import type { DeviceLocale } from './deviceLocale';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface DateFormatter {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday`, `Wed 6 Jan`, or `6 Jan 2026` in another year. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** As `formatRelativeDate`, with the date after a day name: `Today, 8 Jan`. */
  formatDateTitle: (date: LocalDate, today: LocalDate) => string;
  /** The local clock time of `timestamp` (epoch milliseconds): `14:05` or `2:05 PM`. */
  formatTime: (timestamp: number) => string;
}

export function createDateFormatter(locale: DeviceLocale): DateFormatter {
  // Constructing an Intl.DateTimeFormat is a slow native call on Hermes.
  const formatCache = new Map<DateStyle, Intl.DateTimeFormat>();

  function formatDate(date: LocalDate, style: DateStyle): string {
    const dateFormat =
      formatCache.get(style) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatCache.set(style, dateFormat);
    return dateFormat.format(new Date(date));
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    return (
      DAY_NAMES_BY_OFFSET.get(countDaysBetween(today, date)) ??
      formatDate(date, getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'dayMonthYear')
    );
  }

  function formatDateTitle(date: LocalDate, today: LocalDate): string {
    const relativeDate = formatRelativeDate(date, today);
    const isDayName = DAY_NAMES_BY_OFFSET.has(countDaysBetween(today, date));
    return isDayName ? `${relativeDate}, ${formatDate(date, 'dayMonth')}` : relativeDate;
  }

  return {
    formatDate,
    formatRelativeDate,
    formatDateTitle,
    formatTime: (timestamp) => lightFormat(timestamp, locale.uses24HourClock ? 'HH:mm' : 'h:mm a'),
  };
}
