import {
  countDaysBetween,
  listDates,
  toDayIndex,
  toLocalDate,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import { calculateFraction } from '../../src/domain/numbers/arithmetic';
import type { Activity, ActivityType } from '../../src/domain/tracking/activity';
import { createRandomGenerator } from '../random';
import { TYPICAL_SPEED_MPS } from '../tracking/RouteSimulator';

export const STEP_LENGTH_M: Record<ActivityType, number> = { run: 1.02, walk: 0.73 };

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

/** Returns the steps of a played-back `activity` between two times in epoch milliseconds. */
export function countPlaybackSteps(activity: Activity, startTime: number, endTime: number): number {
  const { type, state, startedAt, endedAt, distanceM } = activity;
  const finishedAt = state === 'finished' ? endedAt : null;
  const overlapMs = Math.min(endTime, finishedAt ?? endTime) - Math.max(startTime, startedAt);
  const overlapDistanceM = (TYPICAL_SPEED_MPS[type] * Math.max(0, overlapMs)) / 1000;
  return Math.round(Math.min(overlapDistanceM, distanceM) / STEP_LENGTH_M[type]);
}
