import { getWeekStart, type LocalDate } from '../dates/localDate';
import type { Activity } from './activity';

const DAY_PERIODS = [
  { name: 'Morning', startHour: 4, endHour: 12 },
  { name: 'Afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', startHour: 17, endHour: 22 },
];

export interface ActivityWeek extends Pick<Activity, 'distanceM' | 'kcal'> {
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

/** Keeps the order of `activities`. `kcal` sums rounded values, so that the rows add up to it. */
export function groupByWeek(activities: readonly Activity[], firstWeekday: number): ActivityWeek[] {
  const weeks = new Map<LocalDate, ActivityWeek>();
  for (const activity of activities) {
    const weekStart = getWeekStart(activity.date, firstWeekday);
    const week = weeks.get(weekStart) ?? { weekStart, activities: [], distanceM: 0, kcal: 0 };
    week.activities.push(activity);
    week.distanceM += activity.distanceM;
    week.kcal += Math.round(activity.kcal);
    weeks.set(weekStart, week);
  }
  return [...weeks.values()];
}
