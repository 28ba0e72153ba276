import { listEntryIds, type DiaryEntry, type EntryGroup } from '../domain/diary/diaryEntry';
import { showToast } from '../stores/toastStore';
import { useDeleteDiaryEntries, useSaveDiaryEntries } from './diary';
import type { Write } from './useWrite';

export function useDeleteEntryGroupWithUndo(): Write<EntryGroup> {
  const deleteEntries = useDeleteDiaryEntries();
  const saveEntries = useSaveDiaryEntries();
  return async ({ name, entries }) => {
    const result = await deleteEntries(listEntryIds(entries));
    if (result.isSuccess) {
      showToast({ message: `${name} deleted`, onUndo: () => saveEntries(entries) });
    }
    return result;
  };
}

export function useDeleteEntryWithUndo(): Write<DiaryEntry> {
  const deleteGroup = useDeleteEntryGroupWithUndo();
  return (entry) => deleteGroup({ name: entry.foodName, entries: [entry] });
}
