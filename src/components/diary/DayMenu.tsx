import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { listRepeatableEntries, type DiaryDay } from '../../domain/diary/diaryDay';
import { filterByStatus, type DiaryEntry, type EntryGroup } from '../../domain/diary/diaryEntry';
import { formatRepeatLabel } from '../../domain/diary/diaryText';
import { getMealForTime } from '../../domain/diary/meal';
import { useDeleteEntryGroupWithUndo } from '../../hooks/useDeleteEntryWithUndo';
import { useFormatter } from '../../hooks/useFormatter';
import { useMarkEatenWithUndo } from '../../hooks/useMarkEatenWithUndo';
import { useRepeatEntries } from '../../hooks/useRepeatEntries';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { CopyEntriesSheet } from './CopyEntriesSheet';

interface DayActionSheetProps {
  day: DiaryDay;
  onCopy: () => void;
  onClose: () => void;
}

function createCountedGroup(entries: readonly DiaryEntry[]): EntryGroup {
  return { name: pluralize('food', entries.length, true), entries };
}

function DayActionSheet({ day, onCopy, onClose }: DayActionSheetProps): ReactNode {
  const { date, entries } = day;
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const repeatEntries = useRepeatEntries(date);
  const markEaten = useMarkEatenWithUndo();
  const deleteGroup = useDeleteEntryGroupWithUndo();
  const plannedEntries = filterByStatus(entries, 'planned');
  const repeatableEntries = listRepeatableEntries(day, today);

  const actions: (SheetAction | false)[] = [
    entries.length > 0 && {
      icon: 'copy-outline',
      label: 'Copy day',
      description: 'To one day or several',
      onPress: onCopy,
    },
    repeatableEntries.length > 0 && {
      icon: 'repeat',
      label: 'Fill empty meals',
      description: formatRepeatLabel(date, today, formatter),
      onPress: () => repeatEntries(createCountedGroup(repeatableEntries)),
    },
    plannedEntries.length > 0 && {
      icon: 'checkmark-done',
      label: 'Mark day eaten',
      description: 'Count everything you planned',
      onPress: () => markEaten(createCountedGroup(plannedEntries)),
    },
    {
      icon: 'bookmark-outline',
      label: 'Saved meals',
      description: 'Log a favourite in one tap',
      onPress: () =>
        navigation.navigate('SavedMeals', {
          slot: { date, meal: getMealForTime(clock.getTime()) },
        }),
    },
    entries.length > 0 && {
      icon: 'trash-outline',
      label: 'Delete this day’s food',
      isDestructive: true,
      onPress: () => deleteGroup(createCountedGroup(entries)),
    },
  ];

  return (
    <ActionSheet
      title={formatter.formatDateTitle(date, today)}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}

/** The options button of the Diary header, with the sheets that it opens. */
export function DayMenu({ day }: { day: DiaryDay }): ReactNode {
  const [activeSheet, setActiveSheet] = useState<'menu' | 'copy' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Day options"
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <DayActionSheet day={day} onCopy={() => setActiveSheet('copy')} onClose={closeSheet} />
      )}
      {activeSheet === 'copy' && (
        <CopyEntriesSheet
          group={{ name: 'Day', entries: day.entries }}
          sourceDate={day.date}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
