import { addDays, countDaysBetween, getYear, type LocalDate } from '../dates/localDate';
import { isUnitPortion } from '../food/serving';
import { formatServing, formatServingAmount } from '../food/servingText';
import type { DateFormatter } from '../locale/dateFormatter';
import type { NumberFormatter } from '../locale/numberFormatter';
import { calculateBudgetKcal, type DaySummary } from '../nutrition/daySummary';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';
import type { UnitSystem } from '../units/units';
import { filterByStatus, type DiaryEntry } from './diaryEntry';
import type { FoodSnapshot } from './foodSnapshot';

/** Formats the spoken form of a calorie ring: `891 of 1,878 kcal eaten`. */
export function formatCalorieProgress(
  summary: DaySummary,
  { formatNumber }: NumberFormatter,
): string {
  return `${formatNumber(summary.eaten.kcal)} of ${formatNumber(calculateBudgetKcal(summary))} kcal eaten`;
}

/** Formats the total of `items`: `260 kcal · 14 g protein`. */
export function formatNutrientTotals(
  items: readonly Nutrients[],
  formatter: NumberFormatter,
): string {
  const { kcal, proteinG } = sumNutrients(items);
  return `${formatter.formatNumber(kcal)} kcal · ${formatter.formatNumber(proteinG)} g protein`;
}

/** Formats the totals of a meal, with planned entries apart from eaten ones. */
export function formatMealTotals(
  entries: readonly DiaryEntry[],
  formatter: NumberFormatter,
): string {
  if (entries.length === 0) return 'Nothing logged yet';
  const eatenEntries = filterByStatus(entries, 'eaten');
  const plannedEntries = filterByStatus(entries, 'planned');
  if (plannedEntries.length === 0) return formatNutrientTotals(eatenEntries, formatter);

  const plannedText = `${formatter.formatNumber(sumNutrients(plannedEntries).kcal)} kcal planned`;
  if (eatenEntries.length === 0) return plannedText;
  return `${formatter.formatNumber(sumNutrients(eatenEntries).kcal)} kcal · ${plannedText}`;
}

/** Formats the portion of `snapshot`: `2 eggs`. A quick add has none, so it gives its protein. */
export function formatPortion(snapshot: FoodSnapshot, formatter: NumberFormatter): string {
  const { serving, proteinG, carbG, fatG } = snapshot;
  if (serving !== null) return formatServing(serving, formatter);
  const hasMacros = proteinG + carbG + fatG > 0;
  return hasMacros ? `${formatter.formatNumber(proteinG)} g protein` : 'Calories only';
}

/** As `formatPortion`, with the weight or volume after a named portion: `2 eggs · 100 g`. */
export function formatPortionWithAmount(
  snapshot: FoodSnapshot,
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): string {
  const { serving } = snapshot;
  const portionText = formatPortion(snapshot, formatter);
  if (serving === null || isUnitPortion(serving.portion)) return portionText;
  return `${portionText} · ${formatServingAmount(serving, serving.baseUnit, unitSystem, formatter)}`;
}

/** True for yesterday, today and tomorrow. */
function hasDayName(date: LocalDate, today: LocalDate): boolean {
  return Math.abs(countDaysBetween(today, date)) <= 1;
}

/** The header of another day has one more button, so its title is shorter: `Wed 6 Jan`, `6 Jan`. */
export function formatDiaryTitle(
  date: LocalDate,
  today: LocalDate,
  formatter: DateFormatter,
  { isNarrow }: { isNarrow: boolean },
): string {
  if (date === today) return formatter.formatDateTitle(date, today);
  const shouldOmitWeekday =
    isNarrow && !hasDayName(date, today) && getYear(date) === getYear(today);
  return shouldOmitWeekday
    ? formatter.formatDate(date, 'dayMonth')
    : formatter.formatRelativeDate(date, today);
}

/** Formats `date` for the middle of a sentence: `tomorrow`, `Wed 6 Jan`. */
export function formatInlineDate(
  date: LocalDate,
  today: LocalDate,
  formatter: DateFormatter,
): string {
  const relativeDate = formatter.formatRelativeDate(date, today);
  return hasDayName(date, today) ? relativeDate.toLowerCase() : relativeDate;
}

/** Names one date, and counts several: `tomorrow`, `3 days`. */
export function formatDateSelection(
  dates: readonly LocalDate[],
  today: LocalDate,
  formatter: DateFormatter,
): string {
  const [firstDate] = dates;
  return firstDate !== undefined && dates.length === 1
    ? formatInlineDate(firstDate, today, formatter)
    : `${dates.length} days`;
}

/** Formats the offer to repeat the day before `date`: `Same as yesterday` when `date` is `today`. */
export function formatRepeatLabel(
  date: LocalDate,
  today: LocalDate,
  formatter: DateFormatter,
): string {
  return `Same as ${formatInlineDate(addDays(date, -1), today, formatter)}`;
}

export function formatFoodNames(snapshots: readonly FoodSnapshot[]): string {
  return snapshots.map((snapshot) => snapshot.foodName).join(', ');
}
