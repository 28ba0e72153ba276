import { millisecondsInDay } from 'date-fns/constants';
import { toLocalDate, type LocalDate } from '../dates/localDate';
import { parseCalendarDate, type DateOrder, type DatesByOrder } from './calendarDate';

/** Captures hours, minutes, seconds, the `a` or `p` of a 12-hour time, and the time zone. */
const TIME_PATTERN =
  /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*((?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?|Z|UTC)?/i;
const UTC_PATTERN = /^(Z|UTC)$/i;
const UNIX_TIME_PATTERN = /^\d{10}(\d{3})?$/;
const UNIX_MILLISECONDS_DIGIT_COUNT = 13;
const SERIAL_DAY_PATTERN = /^\d{5}([.,]\d+)?$/;
const UNIX_EPOCH_SERIAL_DAY = 25_569;

export interface DateCell {
  dates: DatesByOrder;
  /** Milliseconds since midnight; 0 when the row has no time. */
  timeOfDayMs: number;
  isUtc: boolean;
}

function convertTo24Hours(hours: number, meridiem: string | undefined): number {
  if (meridiem === undefined) return hours;
  return (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function parseTime(text: string): Omit<DateCell, 'dates'> | null {
  const match = TIME_PATTERN.exec(text);
  if (match === null) return null;
  const [, hours, minutes, seconds = '0', meridiem, timeZone = ''] = match;
  const minuteOfDay = convertTo24Hours(Number(hours), meridiem) * 60 + Number(minutes);
  const timeOfDayMs = (minuteOfDay * 60 + Number(seconds)) * 1000;
  return { timeOfDayMs, isUtc: UTC_PATTERN.test(timeZone) };
}

/** Rewrites a Unix time or a spreadsheet's serial day number as ISO 8601. Other text is unchanged. */
function expandNumericDate(text: string): string {
  if (UNIX_TIME_PATTERN.test(text)) {
    return new Date(Number(text.padEnd(UNIX_MILLISECONDS_DIGIT_COUNT, '0'))).toISOString();
  }
  if (SERIAL_DAY_PATTERN.test(text)) {
    const dayIndex = Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL_DAY;
    return new Date(dayIndex * millisecondsInDay).toISOString().replace('Z', '');
  }
  return text;
}

export function isTimeWithoutDate(text: string): boolean {
  return TIME_PATTERN.exec(text)?.[0] === text;
}

/** Parses a date with an optional time. `timeText` is the cell of a time column, or empty. */
export function parseDateCell(dateText: string, timeText: string): DateCell {
  const text = expandNumericDate(dateText);
  const time = parseTime(timeText) ?? parseTime(text) ?? { timeOfDayMs: 0, isUtc: false };
  return { dates: parseCalendarDate(text.replace(TIME_PATTERN, '').trim()), ...time };
}

/**
 * Returns the local date of `cell`, and a timestamp that orders the readings of that date. A UTC
 * time is converted to the device's time zone. Any other time keeps its written date.
 */
export function resolveDateCell(
  cell: DateCell,
  dateOrder: DateOrder,
): { date: LocalDate; timestamp: number } | null {
  const writtenDate = cell.dates[dateOrder];
  if (writtenDate === null) return null;
  const timestamp = Date.parse(writtenDate) + cell.timeOfDayMs;
  // Exporters write a date that has no time as midnight UTC, so that time is not converted.
  const isInstant = cell.isUtc && cell.timeOfDayMs > 0;
  return { date: isInstant ? toLocalDate(timestamp) : writtenDate, timestamp };
}
