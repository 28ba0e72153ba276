import type { WeightEntry } from '../domain/weight/weightEntry';
import { showToast } from '../stores/toastStore';
import { useWeightFormatter } from './useWeightFormatter';
import type { Write } from './useWrite';
import { useChangeWeights } from './weights';

export function useDeleteWeightWithUndo(): Write<WeightEntry, unknown> {
  const changeWeights = useChangeWeights();
  const { formatWeight, formatShortDate } = useWeightFormatter();
  return async (entry) => {
    const result = await changeWeights({ deletedDates: [entry.date] });
    if (result.isSuccess) {
      showToast({
        message: `${formatWeight(entry.weightKg)} on ${formatShortDate(entry.date)} deleted`,
        onUndo: () => changeWeights({ savedReadings: [entry] }),
      });
    }
    return result;
  };
}
