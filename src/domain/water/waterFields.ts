import type { NumberFieldSchema } from '../numbers/numberField';
import { WATER_GOAL_ML_RANGE } from '../profile/profile';
import {
  convertFromMetric,
  convertToMetric,
  createUnitFieldSchema,
  type DisplayUnit,
} from '../units/units';
import { WATER_ML_RANGE } from './waterLog';

/** Typed in `unit`; yields the ml of the amount as it is displayed, so that the log adds up. */
export function createWaterAmountFieldSchema(unit: DisplayUnit): NumberFieldSchema {
  return createUnitFieldSchema({
    unit,
    metricRange: WATER_ML_RANGE,
    subject: 'an amount',
  }).transform((ml) => convertToMetric(convertFromMetric(ml, unit), unit));
}

/** Typed in `unit`; yields whole ml. */
export function createWaterGoalFieldSchema(unit: DisplayUnit, storedMl: number): NumberFieldSchema {
  return createUnitFieldSchema({
    unit,
    metricRange: WATER_GOAL_ML_RANGE,
    subject: 'a goal',
    storedValue: storedMl,
  }).transform((ml) => Math.round(ml));
}
