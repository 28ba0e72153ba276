import { toLocalDate, type LocalDate } from '../domain/dates/localDate';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
}

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getTime());
}
