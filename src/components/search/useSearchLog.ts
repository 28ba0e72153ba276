import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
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

/** Returns the entries of `date` that did not exist when the screen first showed that date. */
function useAddedEntries(date: LocalDate): DiaryEntry[] {
  const { data: entries, isPlaceholderData } = useDiaryEntries(date);
  const [baseline, setBaseline] = useState<{ date: LocalDate; entryIds: string[] }>();
  if (entries === undefined || isPlaceholderData) return [];
  if (baseline?.date === date) return entries.filter(({ id }) => !baseline.entryIds.includes(id));
  setBaseline({ date, entryIds: listEntryIds(entries) });
  return [];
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
  const addedEntries = useAddedEntries(slot.date);
  const [batches, setBatches] = useState<DiaryEntry[][]>([]);

  function recordAddition(result: WriteResult<DiaryEntry[]>): boolean {
    if (!result.isSuccess) return false;
    setBatches((previousBatches) => [...previousBatches, result.data]);
    haptics.playEffect('light');
    AccessibilityInfo.announceForAccessibility(`${formatFoodNames(result.data)} added`);
    return true;
  }

  async function addFoods(items: LogFoodsInput['items']): Promise<boolean> {
    return !isOutdated && recordAddition(await logFoods({ ...slot, items }));
  }

  async function addSnapshot(snapshot: FoodSnapshot): Promise<boolean> {
    return !isOutdated && recordAddition(await logSnapshots({ ...slot, snapshots: [snapshot] }));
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

  return { slot, addedEntries, addFoods, addSnapshot, undoLastAddition };
}
