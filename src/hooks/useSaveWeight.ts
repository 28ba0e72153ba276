import { reviewWeightDraft } from '../domain/weight/weightDraft';
import type { WeightEntry, WeightReading } from '../domain/weight/weightEntry';
import { requestConfirmation } from '../stores/confirmationStore';
import { showToast } from '../stores/toastStore';
import type { WeightChangeOutcome } from '../usecases/weight/changeWeights';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useWeightFormatter } from './useWeightFormatter';
import { useChangeWeights } from './weights';

/** Resolves to null when the user declines or the write fails. */
type SaveWeight = (
  draft: WeightReading,
  nearbyEntries: readonly WeightEntry[],
) => Promise<WeightChangeOutcome | null>;

/** Saves a weight in place of any `editedEntry`. Confirms a large change and a replacement. */
export function useSaveWeight(editedEntry: WeightEntry | undefined): SaveWeight {
  const { haptics } = useServices();
  const today = useToday();
  const { unit, formatWeight, formatShortDate } = useWeightFormatter();
  const changeWeights = useChangeWeights();

  function confirmLargeChange(draft: WeightReading, reference: WeightReading): Promise<boolean> {
    const changeText = formatWeight(Math.abs(draft.weightKg - reference.weightKg));
    const comparison = draft.weightKg > reference.weightKg ? 'more' : 'less';
    return requestConfirmation({
      title: `Is ${formatWeight(draft.weightKg)} right?`,
      message: `On ${formatShortDate(reference.date)} you logged ${formatWeight(reference.weightKg)}, and this is ${changeText} ${comparison}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
  }

  function confirmReplacement(draft: WeightReading, stored: WeightReading): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace this weigh-in?',
      message: `You already logged ${formatWeight(stored.weightKg)} for ${formatShortDate(draft.date)}. It will become ${formatWeight(draft.weightKg)}.`,
      confirmLabel: 'Replace',
    });
  }

  return async (draft, nearbyEntries) => {
    const { divergentReading, replacedReading } = reviewWeightDraft(draft, nearbyEntries, unit);
    if (divergentReading && !(await confirmLargeChange(draft, divergentReading))) return null;
    if (replacedReading && !(await confirmReplacement(draft, replacedReading))) return null;

    const result = await changeWeights({
      deletedDates: editedEntry && [editedEntry.date],
      savedReadings: [{ ...editedEntry, ...draft }],
    });
    if (!result.isSuccess) return null;
    haptics.playEffect('success');
    const dateText = draft.date === today ? 'today' : formatShortDate(draft.date);
    showToast({ message: `${formatWeight(draft.weightKg)} saved for ${dateText}` });
    return result.data;
  };
}
