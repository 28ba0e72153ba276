import { isExists } from 'date-fns/isExists';
import type { LocalDate } from '../dates/localDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each field order, or null where it means none. */
export type DatesByOrder = Record<DateOrder, LocalDate | null>;

/** Exporters write a missing date as a day of 1899, 1900 or 1970. */
const MIN_YEAR = 1971;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Needs 3 characters, which excludes ordinal suffixes and `of`. */
const WORD_PATTERN = /[^\d\s.,/'-]{3,}/g;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

function createUnambiguousDates(date: LocalDate | null): DatesByOrder {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function expandYear(yearText: string): string {
  if (yearText.length !== 2) return yearText;
  return `${Number(yearText) >= MIN_YEAR % 100 ? '19' : '20'}${yearText}`;
}

function createDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = expandYear(yearText);
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const isValid =
    date.length === 'yyyy-MM-dd'.length &&
    Number(year) >= MIN_YEAR &&
    isExists(Number(year), Number(monthText) - 1, Number(dayText));
  return isValid ? date : null;
}

/** Returns the month, from 1, that the last word before the last number names. Otherwise 0. */
function findNamedMonth(text: string): number {
  // An earlier word is a weekday, and the French and Spanish for Tuesday both start with `mar`.
  const word = text.toLowerCase().replace(/\D+$/, '').match(WORD_PATTERN)?.at(-1);
  return word === undefined ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

/** Parses a date with an English month name, given the two numbers in `text`. */
function parseNamedMonthDate(text: string, first: string, second: string): LocalDate | null {
  const month = String(findNamedMonth(text));
  return first.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
}

/** Parses a date without a time: `2027-01-05`, `20270105`, `5 Jan 2027` or `05/01/27`. */
export function parseCalendarDate(text: string): DatesByOrder {
  const fields = COMPACT_DATE_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = fields;
  if (fields.length === 2) return createUnambiguousDates(parseNamedMonthDate(text, first, second));
  if (fields.length !== 3) return createUnambiguousDates(null);
  if (first.length === 4) return createUnambiguousDates(createDate(first, second, third));
  return {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: createDate(first, second, third),
  };
}
