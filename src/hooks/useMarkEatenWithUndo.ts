import { filterByStatus, listEntryIds, type EntryGroup } from '../domain/diary/diaryEntry';
import { showToast } from '../stores/toastStore';
import { useSetEntryStatus } from './diary';
import { useServices } from './useServices';
import type { Write } from './useWrite';

/** Marks the planned entries of a group as eaten. Undo reverts only those entries. */
export function useMarkEatenWithUndo(): Write<EntryGroup> {
  const { haptics } = useServices();
  const setEntryStatus = useSetEntryStatus();
  return async ({ name, entries }) => {
    const entryIds = listEntryIds(filterByStatus(entries, 'planned'));
    const result = await setEntryStatus({ entryIds, status: 'eaten' });
    if (result.isSuccess) {
      haptics.playEffect('light');
      showToast({
        message: `${name} marked as eaten`,
        onUndo: () => setEntryStatus({ entryIds, status: 'planned' }),
      });
    }
    return result;
  };
}
