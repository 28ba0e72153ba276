import type { DiaryEntry, MealSlot } from '../domain/diary/diaryEntry';
import { formatFoodNames } from '../domain/diary/diaryText';
import { useAnnounceAddedEntries } from './useAnnounceAddedEntries';
import { useReturnToDiary } from './useReturnToDiary';

/** `name` identifies `entries` to the user. It defaults to their food names. */
type FinishLogging = (slot: MealSlot, entries: readonly DiaryEntry[], name?: string) => void;

/** Shows the Diary and confirms the new entries in a toast, because their meal can be off screen. */
export function useFinishLogging(): FinishLogging {
  const returnToDiary = useReturnToDiary();
  const announceAddedEntries = useAnnounceAddedEntries();
  return (slot, entries, name) => {
    returnToDiary(slot);
    announceAddedEntries(`${name ?? formatFoodNames(entries)} added to ${slot.meal}`, entries);
  };
}
