import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

/** A calendar date as `yyyy-MM-dd`. It has no time zone, and string order is date order. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Returns the date of `timestamp` (epoch milliseconds) in the device's time zone. */
export function toLocalDate(timestamp: number): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the number of days since 1970-01-01. UTC arithmetic is unaffected by DST. */
export function toDayIndex(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayIndex(endDate) - toDayIndex(startDate);
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
