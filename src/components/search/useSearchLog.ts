import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { listEntryIds, type DiaryEntry, type MealSlot } from '../../domain/diary/diaryEntry';
import { formatFoodNames } from '../../domain/diary/diaryText';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import {
  useDeleteDiaryEntries,
  useDiaryEntries,
  useLogFoods,
  useLogSnapshots,
} from '../../hooks/diary';
import { useServices } from '../../hooks/useServices';
import type { WriteResult } from '../../hooks/useWrite';
import { showToast } from '../../stores/toastStore';
import type { LogFoodsInput } from '../../usecases/diary/logFoods';

export interface SearchLog {
  slot: MealSlot;
  /** The entries of the day that were added since the screen opened, on it or on a later one. */
  addedEntries: DiaryEntry[];
  /** Resolves to whether the entries were stored. */
  addFoods: (items: LogFoodsInput['items']) => Promise<boolean>;
  addSnapshot: (snapshot: FoodSnapshot) => Promise<boolean>;
  undoLastAddition: () => Promise<void>;
}

/**
 * Logs to `slot` without leaving the screen, and keeps track of what can be undone. Nothing is
 * logged while `isOutdated`, when the rows on screen belong to an earlier query.
 */
export function useSearchLog(slot: MealSlot, isOutdated: boolean): SearchLog {
  const { haptics } = useServices();
  const logFoods = useLogFoods();
  const logSnapshots = useLogSnapshots();
  const deleteEntries = useDeleteDiaryEntries();
  const dayEntries = useDiaryEntries(slot.date).data;
  const [initialIds, setInitialIds] = useState<string[] | null>(null);
  const [batches, setBatches] = useState<DiaryEntry[][]>([]);
  if (dayEntries !== undefined && initialIds === null) setInitialIds(listEntryIds(dayEntries));
  const addedEntries = dayEntries?.filter(({ id }) => initialIds?.includes(id) === false) ?? [];

  function recordAddition(result: WriteResult<DiaryEntry[]>): boolean {
    if (!result.isSuccess) return false;
    setBatches((previousBatches) => [...previousBatches, result.data]);
    haptics.playEffect('light');
    AccessibilityInfo.announceForAccessibility(`${formatFoodNames(result.data)} added`);
    return true;
  }

  async function undoLastAddition(): Promise<void> {
    const lastEntry = addedEntries.at(-1);
    if (lastEntry === undefined) return;
    const entries = batches.find((batch) => listEntryIds(batch).includes(lastEntry.id)) ?? [
      lastEntry,
    ];
    const result = await deleteEntries(listEntryIds(entries));
    if (result.isSuccess) showToast({ message: `${formatFoodNames(entries)} removed` });
  }

  return {
    slot,
    addedEntries,
    addFoods: async (items) => !isOutdated && recordAddition(await logFoods({ ...slot, items })),
    addSnapshot: async (snapshot) =>
      !isOutdated && recordAddition(await logSnapshots({ ...slot, snapshots: [snapshot] })),
    undoLastAddition,
  };
}
