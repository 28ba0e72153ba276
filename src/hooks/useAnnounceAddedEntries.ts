import { listEntryIds, type DiaryEntry } from '../domain/diary/diaryEntry';
import { showToast } from '../stores/toastStore';
import { useDeleteDiaryEntries } from './diary';
import { useServices } from './useServices';

/** Confirms new `entries` with a haptic effect and a toast whose Undo deletes them. */
export function useAnnounceAddedEntries(): (
  message: string,
  entries: readonly DiaryEntry[],
) => void {
  const { haptics } = useServices();
  const deleteEntries = useDeleteDiaryEntries();
  return (message, entries) => {
    haptics.playEffect('light');
    showToast({ message, onUndo: () => deleteEntries(listEntryIds(entries)) });
  };
}
