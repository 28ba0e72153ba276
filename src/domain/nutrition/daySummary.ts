import type { LocalDate } from '../dates/localDate';
import type { Nutrients } from './nutrients';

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
