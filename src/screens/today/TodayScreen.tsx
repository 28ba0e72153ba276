import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackToTodayButton } from '../../components/diary/BackToTodayButton';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { TodayWeightCard } from '../../components/progress/TodayWeightCard';
import { TodayStepsCard } from '../../components/steps/TodayStepsCard';
import { CalorieCard } from '../../components/today/CalorieCard';
import { DayEntries } from '../../components/today/DayEntries';
import { EmptyDayCard } from '../../components/today/EmptyDayCard';
import { MacroCards } from '../../components/today/MacroCards';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen } from '../../components/ui/TabScreen';
import { TodayWaterCard } from '../../components/water/TodayWaterCard';
import { useDaySummary } from '../../hooks/daySummaries';
import { useDiaryDay } from '../../hooks/diary';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../hooks/useToday';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';

export function TodayScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [selectedDate] = useSelectedDate();
  const date = useValueWhileFocused(selectedDate);
  const summaryQuery = useDaySummary(date);
  const dayQuery = useDiaryDay(date);
  return (
    <TabScreen
      title={date === today ? 'Oatmile' : formatRelativeDate(date, today)}
      actions={
        <>
          <BackToTodayButton />
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <WeekStrip />
      <QueryView query={summaryQuery} skeletonHeight={272}>
        {(summary) => (
          <>
            <CalorieCard summary={summary} />
            <MacroCards summary={summary} />
          </>
        )}
      </QueryView>
      {dayQuery.data?.entries.length === 0 && <EmptyDayCard />}
      <TodayWaterCard date={date} />
      <View style={styles.cardRow}>
        <TodayStepsCard date={date} />
        <TodayWeightCard />
      </View>
      <QueryView query={dayQuery} skeletonHeight={160}>
        {(day) => <DayEntries day={day} />}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row', gap: SPACING.cardGap },
});
