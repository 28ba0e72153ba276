import type { DiaryEntry, EntryStatus } from '../diary/diaryEntry';
import type { DaySummary } from '../nutrition/daySummary';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';

/**
 * Returns the totals of the day of `summary` once `draft` is saved, in place of `replacedEntry` if
 * given. The totals for a planned `draft` include the day's other planned entries.
 */
export function projectDayTotals(
  summary: DaySummary,
  draft: Nutrients & { status: EntryStatus },
  replacedEntry?: DiaryEntry,
): Nutrients {
  const countedStatuses: EntryStatus[] =
    draft.status === 'eaten' ? ['eaten'] : ['eaten', 'planned'];
  const total = sumNutrients([...countedStatuses.map((status) => summary[status]), draft]);
  const isReplacedEntryCounted =
    replacedEntry?.date === summary.date && countedStatuses.includes(replacedEntry.status);
  const replaced = sumNutrients(isReplacedEntryCounted ? [replacedEntry] : []);
  return {
    kcal: total.kcal - replaced.kcal,
    proteinG: total.proteinG - replaced.proteinG,
    carbG: total.carbG - replaced.carbG,
    fatG: total.fatG - replaced.fatG,
  };
}
