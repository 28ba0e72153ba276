import { addDays, listDates, type LocalDate } from '../domain/dates/localDate';
import { filterByStatus, type DiaryEntry } from '../domain/diary/diaryEntry';
import type { DaySummary } from '../domain/nutrition/daySummary';
import { sumNutrients, type Nutrients } from '../domain/nutrition/nutrients';
import type { DailyTargets } from '../domain/nutrition/targets';
import type { SqlExecutor } from './sqlConnection';
import { selectTargets } from './targetsRepository';

/** Returns one summary for each of the `dayCount` days from `startDate`. */
export async function selectDaySummaries(
  executor: SqlExecutor,
  startDate: LocalDate,
  dayCount: number,
): Promise<DaySummary[]> {
  const dateRange = [startDate, addDays(startDate, dayCount - 1)];
  // Queued together, so that other screens' statements do not run between them.
  const [entries, exerciseTotals, initialTargets, targetRows] = await Promise.all([
    executor.selectRows<Pick<DiaryEntry, 'date' | 'status'> & Nutrients>(
      'SELECT date, status, kcal, proteinG, carbG, fatG FROM diaryEntry WHERE date BETWEEN ? AND ?',
      dateRange,
    ),
    executor.selectRows<{ date: LocalDate; kcal: number }>(
      `SELECT date, sum(round(kcal)) AS kcal FROM activity
       WHERE state = 'saved' AND date BETWEEN ? AND ? GROUP BY date`,
      dateRange,
    ),
    selectTargets(executor, startDate),
    executor.selectRows<DailyTargets>(
      'SELECT * FROM dailyTargets WHERE effectiveDate BETWEEN ? AND ?',
      dateRange,
    ),
  ]);
  const targetsByEffectiveDate = new Map(
    targetRows.map(({ effectiveDate, ...nutrients }) => [effectiveDate, nutrients]),
  );

  let targets = initialTargets;
  const summaries: DaySummary[] = [];
  for (const date of listDates(startDate, dayCount)) {
    targets = targetsByEffectiveDate.get(date) ?? targets;
    const dayEntries = entries.filter((entry) => entry.date === date);
    const eatenEntries = filterByStatus(dayEntries, 'eaten');
    summaries.push({
      date,
      targets,
      eaten: sumNutrients(eatenEntries),
      planned: sumNutrients(filterByStatus(dayEntries, 'planned')),
      eatenEntryCount: eatenEntries.length,
      exerciseKcal: exerciseTotals.find((total) => total.date === date)?.kcal ?? 0,
    });
  }
  return summaries;
}
