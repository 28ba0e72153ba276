import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { DiaryDay } from '../../domain/diary/diaryDay';
import { filterByStatus, type DiaryEntry } from '../../domain/diary/diaryEntry';
import {
  formatInlineDate,
  formatNutrientTotals,
  formatPortion,
} from '../../domain/diary/diaryText';
import { MEAL_LABELS } from '../../domain/diary/meal';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { DaySections } from '../diary/DaySections';
import { EntryList } from '../diary/EntryList';
import { AnimatedCard, LAYOUT_TRANSITION, ROW_TRANSITIONS } from '../diary/transitions';
import { SectionHeader } from '../ui/SectionHeader';

function EntrySection({
  header,
  entries,
}: {
  header: ReactNode;
  entries: DiaryEntry[];
}): ReactNode {
  const formatter = useFormatter();
  if (entries.length === 0) return null;
  return (
    <>
      <Animated.View {...ROW_TRANSITIONS}>{header}</Animated.View>
      <AnimatedCard variant="list" layout={LAYOUT_TRANSITION} style={styles.card}>
        <EntryList
          entries={entries}
          formatSubtitle={(entry) =>
            `${formatPortion(entry, formatter)} · ${MEAL_LABELS[entry.meal]}`
          }
        />
      </AnimatedCard>
    </>
  );
}

/** The eaten entries of `day`, newest first, then its planned entries. */
export function DayEntries(props: { day: DiaryDay }): ReactNode {
  // Most rows are off screen, so they render after the cards above them.
  const day = useDeferredValue(props.day);
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const plannedEntries = filterByStatus(day.entries, 'planned');
  return (
    <DaySections date={day.date}>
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
      <EntrySection
        entries={plannedEntries}
        header={
          <SectionHeader title="Planned" detail={formatNutrientTotals(plannedEntries, formatter)} />
        }
      />
    </DaySections>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
});
