import type { LocalDate } from '../domain/dates/localDate';
import type { EntryGroup } from '../domain/diary/diaryEntry';
import { useCopyEntries } from './diary';
import { useAnnounceAddedEntries } from './useAnnounceAddedEntries';

/** Copies a group to `date`, with Undo. */
export function useRepeatEntries(date: LocalDate): (group: EntryGroup) => Promise<void> {
  const copyEntries = useCopyEntries();
  const announceAddedEntries = useAnnounceAddedEntries();
  return async ({ name, entries }) => {
    const result = await copyEntries({ entries, dates: [date] });
    if (result.isSuccess) announceAddedEntries(`${name} added`, result.data);
  };
}
