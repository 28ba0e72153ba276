import type { DiaryEntry } from '../domain/diary/diaryEntry';
import { showToast } from '../stores/toastStore';
import { useDeleteDiaryEntries, useSaveDiaryEntries } from './diary';
import type { Write } from './useWrite';

export function useDeleteEntryWithUndo(): Write<DiaryEntry> {
  const deleteEntries = useDeleteDiaryEntries();
  const saveEntries = useSaveDiaryEntries();
  return async (entry) => {
    const result = await deleteEntries([entry.id]);
    if (result.isSuccess) {
      showToast({ message: `${entry.foodName} deleted`, onUndo: () => saveEntries([entry]) });
    }
    return result;
  };
}
