import {
  countDaysBetween,
  listDates,
  toDayIndex,
  toLocalDate,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import { calculateFraction } from '../../src/domain/numbers/arithmetic';
import { createRandomGenerator } from '../random';

const DAILY_STEPS_RANGE = { min: 4200, max: 12_400 };

/** Each day has a fixed pseudo-random total, spread evenly from 07:00 to 21:00. */
function countStepsUntil(date: LocalDate, timestamp: number): number {
  const generateRandom = createRandomGenerator(toDayIndex(date) ** 2);
  const { min, max } = DAILY_STEPS_RANGE;
  const dailyTotal = min + generateRandom() * (max - min);
  const startTime = Date.parse(`${date}T07:00`);
  const endTime = Date.parse(`${date}T21:00`);
  return Math.round(dailyTotal * calculateFraction(timestamp - startTime, endTime - startTime));
}

/** Returns the sample user's steps between two times in epoch milliseconds. */
export function countSampleSteps(startTime: number, endTime: number): number {
  const startDate = toLocalDate(startTime);
  return listDates(startDate, countDaysBetween(startDate, toLocalDate(endTime)) + 1).reduce(
    (stepCount, date) =>
      stepCount + countStepsUntil(date, endTime) - countStepsUntil(date, startTime),
    0,
  );
}
