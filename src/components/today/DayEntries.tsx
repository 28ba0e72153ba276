import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DiaryDay } from '../../domain/diary/diaryDay';
import { filterByMeal, filterByStatus, type DiaryEntry } from '../../domain/diary/diaryEntry';
import {
  formatInlineDate,
  formatNutrientTotals,
  formatPortion,
} from '../../domain/diary/diaryText';
import { MEAL_LABELS, MEALS } from '../../domain/diary/meal';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { AnimatedHeightCard } from '../diary/AnimatedHeightCard';
import { DaySections } from '../diary/DaySections';
import { EntryList } from '../diary/EntryList';
import { SectionHeader } from '../ui/SectionHeader';

interface EntrySectionProps {
  header: ReactNode;
  entries: DiaryEntry[];
}

function EntrySection({ header, entries }: EntrySectionProps): ReactNode {
  const formatter = useFormatter();
  if (entries.length === 0) return null;
  return (
    <>
      {header}
      <AnimatedHeightCard contentStyle={styles.content}>
        <EntryList
          entries={entries}
          formatSubtitle={(entry) =>
            `${formatPortion(entry, formatter)} · ${MEAL_LABELS[entry.meal]}`
          }
        />
      </AnimatedHeightCard>
    </>
  );
}

/**
 * The planned entries of each meal, then the eaten entries, newest first. In this order, Mark eaten
 * adds no row above the button that was tapped.
 */
export function DayEntries(props: { day: DiaryDay }): ReactNode {
  // Most rows are off screen, so they render after the cards above them.
  const day = useDeferredValue(props.day);
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const plannedEntries = filterByStatus(day.entries, 'planned');
  return (
    <DaySections date={day.date}>
      {MEALS.map((meal) => {
        const entries = filterByMeal(plannedEntries, meal);
        const totalsText = formatNutrientTotals(entries, formatter);
        return (
          <EntrySection
            key={meal}
            entries={entries}
            header={<SectionHeader title={`Planned ${meal}`} detail={totalsText} />}
          />
        );
      })}
      <EntrySection
        entries={filterByStatus(day.entries, 'eaten').reverse()}
        header={
          <SectionHeader
            title={`Logged ${formatInlineDate(day.date, today, formatter)}`}
            detail="Diary"
            onPressDetail={() => navigation.navigate('Tabs', { screen: 'Diary' })}
          />
        }
      />
    </DaySections>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 4 },
});
