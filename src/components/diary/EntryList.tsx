import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import { Divider } from '../ui/Divider';
import { EntryRow } from './EntryRow';
import { ROW_TRANSITIONS } from './transitions';

interface EntryListProps {
  entries: readonly DiaryEntry[];
  formatSubtitle: (entry: DiaryEntry) => string;
}

/** The rows of a list card. It holds one day at most, so it is not virtualized. */
export function EntryList({ entries, formatSubtitle }: EntryListProps): ReactNode {
  return entries.map((entry, index) => (
    <Animated.View key={entry.id} {...ROW_TRANSITIONS}>
      {index > 0 && <Divider />}
      <EntryRow entry={entry} subtitle={formatSubtitle(entry)} />
    </Animated.View>
  ));
}
