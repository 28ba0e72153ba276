import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  DAYS_PER_WEEK,
  countDaysBetween,
  getYear,
  type LocalDate,
} from '../../domain/dates/localDate';
import type { DateFormatter } from '../../domain/locale/dateFormatter';
import {
  getActivityTitle,
  sumActivityTotals,
  type ActivityWeek,
} from '../../domain/tracking/activityHistory';
import { formatDuration } from '../../domain/tracking/pace';
import { useDisplayUnits } from '../../hooks/profile';
import { useOpenActivity } from '../../hooks/trackingNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { RouteThumbnail } from './RouteThumbnail';

const RECENT_WEEK_TITLES = ['This week', 'Last week'];

function formatWeekTitle(
  weekStart: LocalDate,
  today: LocalDate,
  { formatDate }: DateFormatter,
): string {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const endStyle = getYear(weekEnd) === getYear(today) ? 'dayMonth' : 'dayMonthYear';
  return (
    RECENT_WEEK_TITLES[Math.floor(countDaysBetween(weekStart, today) / DAYS_PER_WEEK)] ??
    `${formatDate(weekStart, 'dayMonth')} – ${formatDate(weekEnd, endStyle)}`
  );
}

export function ActivityWeekSection({ week }: { week: ActivityWeek }): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const openActivity = useOpenActivity();
  const distanceUnit = { ...useDisplayUnits().distance, decimalCount: 1 };
  const { formatDate, formatNumber, formatWithUnit } = formatter;
  const totals = sumActivityTotals(week.activities, distanceUnit);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={formatWeekTitle(week.weekStart, today, formatter)}
        detail={`${formatWithUnit(totals.distanceM, distanceUnit)} · ${formatNumber(totals.kcal)} kcal`}
      />
      <ListCard>
        {week.activities.map((activity) => (
          <ListRow
            key={activity.id}
            leading={<RouteThumbnail path={activity.thumbnailPath} />}
            title={getActivityTitle(activity)}
            subtitle={[
              activity.date === today ? 'Today' : formatDate(activity.date, 'weekday'),
              formatDuration(activity.movingSec),
              `${formatNumber(activity.kcal)}\u00A0kcal`,
            ].join(' · ')}
            value={formatWithUnit(activity.distanceM, distanceUnit)}
            onPress={() => openActivity(activity.id, activity.state)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.cardGap, paddingTop: SPACING.cardGap },
});
