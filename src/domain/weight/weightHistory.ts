import { getMonthStart } from '../dates/calendarMonth';
import type { LocalDate } from '../dates/localDate';
import { calculateMean } from '../numbers/statistics';
import type { WeightEntry } from './weightEntry';

interface HistoryMonthItem {
  kind: 'month';
  monthStart: LocalDate;
  meanKg: number;
}

interface HistoryEntryItem {
  kind: 'entry';
  entry: WeightEntry;
  /** The entry before this one in time. */
  previousEntry: WeightEntry | undefined;
}

export type HistoryItem = HistoryMonthItem | HistoryEntryItem;

/** Flattens `entries` (newest first) into list items, with a heading before each month. */
export function listHistoryItems(entries: readonly WeightEntry[]): HistoryItem[] {
  const itemsByMonth = new Map<LocalDate, HistoryEntryItem[]>();
  entries.forEach((entry, index) => {
    const monthStart = getMonthStart(entry.date);
    const monthItems = itemsByMonth.get(monthStart) ?? [];
    monthItems.push({ kind: 'entry', entry, previousEntry: entries[index + 1] });
    itemsByMonth.set(monthStart, monthItems);
  });

  return [...itemsByMonth].flatMap(([monthStart, monthItems]): HistoryItem[] => {
    const meanKg = calculateMean(monthItems.map((item) => item.entry.weightKg));
    return [{ kind: 'month', monthStart, meanKg }, ...monthItems];
  });
}
