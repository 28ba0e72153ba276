import type { LocalDate } from '../dates/localDate';
import { calculateFraction } from '../numbers/arithmetic';
import { sumNutrients, type Nutrients } from './nutrients';

export interface DaySummary {
  date: LocalDate;
  targets: Nutrients;
  eaten: Nutrients;
  planned: Nutrients;
  eatenEntryCount: number;
  exerciseKcal: number;
}

export function calculateBudgetKcal(summary: DaySummary): number {
  return summary.targets.kcal + summary.exerciseKcal;
}

/** Negative when the day is over its budget. */
export function calculateRemainingKcal(summary: DaySummary): number {
  return calculateBudgetKcal(summary) - summary.eaten.kcal;
}

/** Returns the day's totals once every planned entry is eaten. */
export function calculateProjectedNutrients(summary: DaySummary): Nutrients {
  return sumNutrients([summary.eaten, summary.planned]);
}

/** As `calculateRemainingKcal`, once every planned entry is eaten. */
export function calculateProjectedRemainingKcal(summary: DaySummary): number {
  return calculateRemainingKcal(summary) - summary.planned.kcal;
}

/** Subtracts whole grams, so the result agrees with the displayed figures. Negative when over. */
export function calculateRemainingGrams(
  summary: DaySummary,
  macroKey: Exclude<keyof Nutrients, 'kcal'>,
): number {
  return Math.round(summary.targets[macroKey]) - Math.round(summary.eaten[macroKey]);
}

/** Returns the day's target for `key`. For `kcal` it includes exercise. */
export function calculateBudget(summary: DaySummary, key: keyof Nutrients): number {
  return key === 'kcal' ? calculateBudgetKcal(summary) : summary.targets[key];
}

/** Returns the share of the budget that is eaten, and the share that is eaten or planned. */
export function calculateDayProgress(
  summary: DaySummary,
  key: keyof Nutrients,
): { fraction: number; projectedFraction: number } {
  const budget = calculateBudget(summary, key);
  return {
    fraction: calculateFraction(summary.eaten[key], budget),
    projectedFraction: calculateFraction(calculateProjectedNutrients(summary)[key], budget),
  };
}
