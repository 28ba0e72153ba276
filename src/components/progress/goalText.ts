import { countDaysBetween, type LocalDate } from '../../domain/dates/localDate';
import type { DateFormatter } from '../../domain/locale/dateFormatter';
import type { GoalForecast, GoalProgress } from '../../domain/weight/goalProgress';

/** Beyond this distance, an estimate names only the month and its year. */
const NEAR_ESTIMATE_DAY_COUNT = 240;

export const GOAL_NOTES: Partial<Record<GoalForecast['kind'] | GoalProgress['status'], string>> = {
  noRate: 'Your weekly rate and goal date need 3 recent weigh-ins, spread over at least 2 weeks.',
  stale: 'Your goal date needs a weigh-in from the last 7 days.',
  notApproaching: 'Your goal date will appear once your trend is heading towards your goal.',
  tooDistant: 'At this pace your goal is more than 2 years away, too far to put a date on.',
  maintaining: 'Your goal is to keep your weight, and you’re on track.',
};

function getMonthPart(date: LocalDate): string {
  const dayOfMonth = Number(date.slice(8));
  if (dayOfMonth <= 10) return 'Early';
  return dayOfMonth <= 20 ? 'Mid' : 'Late';
}

/** `Late Apr` or `Mar 2028`: an exact day would claim more precision than a forecast has. */
export function formatEstimatedDate(
  date: LocalDate,
  today: LocalDate,
  { formatDate }: DateFormatter,
): string {
  return countDaysBetween(today, date) > NEAR_ESTIMATE_DAY_COUNT
    ? formatDate(date, 'shortMonthYear')
    : `${getMonthPart(date)} ${formatDate(date, 'month')}`;
}
