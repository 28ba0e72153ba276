import type { LocalDate } from '../dates/localDate';
import { calculateMean } from '../numbers/statistics';
import { calculateBudgetKcal, type DaySummary } from './daySummary';

export interface WeeklyAverage {
  kcal: number;
  budgetKcal: number;
  proteinG: number;
  proteinTargetG: number;
  dayCount: number;
  isTodayExcluded: boolean;
}

/** Averages the days with eaten entries. The unfinished `today` counts only when no other day does. */
export function calculateWeeklyAverage(
  summaries: readonly DaySummary[],
  today: LocalDate,
): WeeklyAverage | null {
  const loggedDays = summaries.filter((day) => day.eatenEntryCount > 0 && day.date <= today);
  const finishedDays = loggedDays.filter((day) => day.date < today);
  const days = finishedDays.length > 0 ? finishedDays : loggedDays;
  if (days.length === 0) return null;
  return {
    kcal: calculateMean(days.map((day) => day.eaten.kcal)),
    budgetKcal: calculateMean(days.map(calculateBudgetKcal)),
    proteinG: calculateMean(days.map((day) => day.eaten.proteinG)),
    proteinTargetG: calculateMean(days.map((day) => day.targets.proteinG)),
    dayCount: days.length,
    isTodayExcluded: days.length < loggedDays.length,
  };
}
