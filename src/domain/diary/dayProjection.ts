import type { DiaryEntry, EntryStatus } from './diaryEntry';
import type { DaySummary } from '../nutrition/daySummary';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';

/**
 * Returns `summary` with `draft` counted as eaten, instead of `replacedEntry` if given. For a
 * planned `draft`, the day's other planned entries count as eaten too. Nothing remains planned.
 */
export function projectDaySummary(
  summary: DaySummary,
  draft: Nutrients & { status: EntryStatus },
  replacedEntry?: DiaryEntry,
): DaySummary {
  const countedStatuses: EntryStatus[] =
    draft.status === 'eaten' ? ['eaten'] : ['eaten', 'planned'];
  const total = sumNutrients([...countedStatuses.map((status) => summary[status]), draft]);
  const isReplacedEntryCounted =
    replacedEntry?.date === summary.date && countedStatuses.includes(replacedEntry.status);
  const replaced = sumNutrients(isReplacedEntryCounted ? [replacedEntry] : []);
  const eaten = {
    kcal: total.kcal - replaced.kcal,
    proteinG: total.proteinG - replaced.proteinG,
    carbG: total.carbG - replaced.carbG,
    fatG: total.fatG - replaced.fatG,
  };
  return { ...summary, eaten, planned: sumNutrients([]) };
}
