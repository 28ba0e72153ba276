import { memo, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { Divider } from '../ui/Divider';
import { EntryRow } from './EntryRow';
import { ROW_TRANSITIONS } from './rowTransitions';

interface EntryListItemProps {
  entry: DiaryEntry;
  subtitle: string;
  index: number;
}

// React Compiler does not memoize the elements of a mapped array one by one.
const EntryListItem = memo(function EntryListItem({ entry, subtitle, index }: EntryListItemProps) {
  return (
    <Animated.View {...ROW_TRANSITIONS}>
      {index > 0 && <Divider />}
      <EntryRow entry={entry} subtitle={subtitle} />
    </Animated.View>
  );
});

interface EntryListProps {
  entries: readonly DiaryEntry[];
  formatSubtitle: (entry: DiaryEntry) => string;
}

/** The rows of a list card. It holds one day at most, so it is not virtualized. */
export function EntryList({ entries, formatSubtitle }: EntryListProps): ReactNode {
  return entries.map((entry, index) => (
    <EntryListItem
      // A new status changes the row's layout, so the row fades in again instead of resizing.
      key={`${entry.id}:${entry.status}`}
      entry={entry}
      subtitle={formatSubtitle(entry)}
      index={index}
    />
  ));
}
