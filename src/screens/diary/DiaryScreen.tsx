import type { ReactNode } from 'react';
import { BackToTodayButton } from '../../components/diary/BackToTodayButton';
import { CalendarButton } from '../../components/diary/CalendarButton';
import { DayMenu } from '../../components/diary/DayMenu';
import { DaySections } from '../../components/diary/DaySections';
import { DaySummaryCard } from '../../components/diary/DaySummaryCard';
import { MealSection } from '../../components/diary/MealSection';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen } from '../../components/ui/TabScreen';
import { createDiaryDay } from '../../domain/diary/diaryDay';
import { formatDiaryTitle } from '../../domain/diary/diaryText';
import { MEALS } from '../../domain/diary/meal';
import { useDaySummary } from '../../hooks/daySummaries';
import { useDiaryDay } from '../../hooks/diary';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../hooks/useToday';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { useWidthClass } from '../../hooks/useWidthClass';

export function DiaryScreen(): ReactNode {
  const formatter = useFormatter();
  const isNarrow = useWidthClass() === 'narrow';
  const today = useToday();
  const [selectedDate] = useSelectedDate();
  const date = useValueWhileFocused(selectedDate);
  const summaryQuery = useDaySummary(date);
  const dayQuery = useDiaryDay(date);
  // While `date` loads, `dayQuery.data` is the previous selection, which the menu must not act on.
  const menuDay = dayQuery.data?.date === date ? dayQuery.data : createDiaryDay(date, []);
  return (
    <TabScreen
      title={formatDiaryTitle(date, today, formatter, { isNarrow })}
      actions={
        <>
          <BackToTodayButton />
          <CalendarButton />
          <DayMenu key={date} day={menuDay} />
        </>
      }
    >
      <WeekStrip />
      <QueryView query={summaryQuery} skeletonHeight={508}>
        {(summary) => (
          <>
            <DaySummaryCard summary={summary} />
            {/* Nested, because the card's height varies: rows shown before it would shift. */}
            <QueryView query={dayQuery} skeletonHeight={420}>
              {(day) => (
                <DaySections date={day.date}>
                  {MEALS.map((meal) => (
                    <MealSection key={meal} day={day} meal={meal} />
                  ))}
                </DaySections>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
