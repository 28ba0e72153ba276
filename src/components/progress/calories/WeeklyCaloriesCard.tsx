import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../../domain/dates/localDate';
import { useWeekSummaries } from '../../../hooks/daySummaries';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { Legend, type LegendItem } from '../Legend';
import { CalorieBars } from './CalorieBars';
import { WeeklyAverageStats } from './WeeklyAverageStats';

const CONTENT_HEIGHT = 236;
const RECENT_WEEK_TITLES = ['This week', 'Last week'];
const LEGEND_ITEMS: LegendItem[] = [
  { label: 'Eaten', mark: 'dot', color: 'calories' },
  { label: 'Target plus exercise', mark: 'line', color: 'onSurface' },
];

export function WeeklyCaloriesCard(): ReactNode {
  const today = useToday();
  const { locale } = useServices();
  const { formatDate } = useFormatter();
  const { formatShortDate } = useWeightFormatter();
  const [elapsedWeekCount, setElapsedWeekCount] = useState(0);
  const dateInWeek = addDays(today, -elapsedWeekCount * DAYS_PER_WEEK);
  const weekStart = getWeekStart(dateInWeek, locale.firstWeekday);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const weekQuery = useWeekSummaries(weekStart);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.title}>
          {RECENT_WEEK_TITLES[elapsedWeekCount] ??
            `${formatDate(weekStart, 'dayMonth')} – ${formatShortDate(weekEnd)}`}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="tonal"
          accessibilityLabel="Earlier week"
          onPress={() => setElapsedWeekCount(elapsedWeekCount + 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="tonal"
          accessibilityLabel="Later week"
          isDisabled={elapsedWeekCount === 0}
          onPress={() => setElapsedWeekCount(elapsedWeekCount - 1)}
        />
      </View>
      <QueryView query={weekQuery} skeletonHeight={CONTENT_HEIGHT}>
        {(summaries) => (
          <>
            <WeeklyAverageStats summaries={summaries} />
            <CalorieBars summaries={summaries} />
            <Legend items={LEGEND_ITEMS} />
          </>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -6 },
  title: { flex: 1 },
});
