import { addDays } from '../src/domain/dates/localDate';
import { DISPLAY_UNITS } from '../src/domain/units/units';
import type { WeightReading } from '../src/domain/weight/weightEntry';

export const KILOGRAM = DISPLAY_UNITS.metric.weight;
export const POUND = DISPLAY_UNITS.imperial.weight;

export function createReadings(weightsByDate: Record<string, number>): WeightReading[] {
  return Object.entries(weightsByDate).map(([date, weightKg]) => ({ date, weightKg }));
}

/** One reading every `intervalDayCount` days, oldest first, the last on `endDate`. */
export function createRegularReadings(
  weightsKg: readonly number[],
  endDate: string,
  intervalDayCount = 1,
): WeightReading[] {
  return weightsKg.map((weightKg, index) => ({
    date: addDays(endDate, (index + 1 - weightsKg.length) * intervalDayCount),
    weightKg,
  }));
}
