import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** A local time of day as `HH:mm`. String order is time order. */
export type ClockTime = string;
export const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toMinuteOfDay(time: ClockTime): number {
  const { hour, minute } = parseClockTime(time);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Wraps around at midnight: 1470 gives `00:30`. */
export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the time of `timestamp` (epoch milliseconds) in the device's time zone. */
export function toClockTime(timestamp: number): ClockTime {
  return lightFormat(timestamp, 'HH:mm');
}

/** Returns `time` in epoch milliseconds, on a fixed day that has no DST change. */
export function toReferenceTime(time: ClockTime): number {
  const { hour, minute } = parseClockTime(time);
  return new Date(2026, 0, 15, hour, minute).getTime();
}
