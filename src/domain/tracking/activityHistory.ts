import { getWeekStart, type LocalDate } from '../dates/localDate';
import { convertFromMetric, convertToMetric, type DisplayUnit } from '../units/units';
import type { Activity } from './activity';

const DAY_PERIODS = [
  { name: 'Morning', startHour: 4, endHour: 12 },
  { name: 'Afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', startHour: 17, endHour: 22 },
];

type ActivityTotals = Pick<Activity, 'distanceM' | 'kcal'>;

export interface ActivityWeek {
  weekStart: LocalDate;
  activities: Activity[];
}

/** `Morning run`, `Night walk`. */
export function getActivityTitle({
  type,
  startedAt,
}: Pick<Activity, 'type' | 'startedAt'>): string {
  const hour = new Date(startedAt).getHours();
  const period = DAY_PERIODS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return `${period?.name ?? 'Night'} ${type}`;
}

/** Keeps the order of `activities`. */
export function groupByWeek(activities: readonly Activity[], firstWeekday: number): ActivityWeek[] {
  const weeks = new Map<LocalDate, ActivityWeek>();
  for (const activity of activities) {
    const weekStart = getWeekStart(activity.date, firstWeekday);
    const week = weeks.get(weekStart) ?? { weekStart, activities: [] };
    week.activities.push(activity);
    weeks.set(weekStart, week);
  }
  return [...weeks.values()];
}

/** Sums the values as they are displayed, so that the rows of a list add up to its total. */
export function sumActivityTotals(
  activities: readonly ActivityTotals[],
  distanceUnit: DisplayUnit,
): ActivityTotals {
  let distance = 0;
  let kcal = 0;
  for (const activity of activities) {
    distance += convertFromMetric(activity.distanceM, distanceUnit);
    kcal += Math.round(activity.kcal);
  }
  return { distanceM: convertToMetric(distance, distanceUnit), kcal };
}
