import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { deleteWaterLog, insertWaterLogs, selectWaterLogs } from '../database/waterRepository';
import type { LocalDate } from '../domain/dates/localDate';
import type { WaterLog } from '../domain/water/waterLog';
import { GLASS_ML } from '../domain/water/waterProgress';
import { showToast } from '../stores/toastStore';
import { logWater } from '../usecases/water/logWater';
import { useProfile } from './profile';
import { useServices } from './useServices';
import { useVolumeFormatter } from './useVolumeFormatter';
import { useWrite, type Write } from './useWrite';

/** Reads the logs from `startDate` to `endDate` inclusive, newest first. */
export function useWaterLogs(
  startDate: LocalDate,
  endDate: LocalDate = startDate,
): UseQueryResult<WaterLog[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['water', startDate, endDate],
    queryFn: () => selectWaterLogs(database, startDate, endDate),
    placeholderData: keepPreviousData,
  });
}

function useDeleteWaterLog(): Write<WaterLog> {
  return useWrite(({ database }, log) => deleteWaterLog(database, log.id), ['water']);
}

function useRestoreWaterLog(): Write<WaterLog> {
  return useWrite(({ database }, log) => insertWaterLogs(database, [log]), ['water']);
}

/** Returns the function that adds an amount in ml to `date`. */
export function useLogWaterWithUndo(date: LocalDate): Write<number, unknown> {
  const { haptics } = useServices();
  const formatVolume = useVolumeFormatter();
  const writeLog = useWrite(logWater, ['water']);
  const deleteLog = useDeleteWaterLog();
  return async (ml) => {
    const result = await writeLog({ date, ml });
    if (result.isSuccess) {
      const { log, completesGoal } = result.data;
      haptics.playEffect(completesGoal ? 'success' : 'light');
      showToast({
        message: `${formatVolume(ml)} added${completesGoal ? '. That’s your goal!' : ''}`,
        onUndo: () => deleteLog(log),
      });
    }
    return result;
  };
}

/** The press handler returns no promise, so that a press during the previous write also counts. */
export function useLogGlass(date: LocalDate): () => void {
  const { unit } = useProfile();
  const logAmount = useLogWaterWithUndo(date);
  return () => void logAmount(GLASS_ML[unit]);
}

export function useDeleteWaterWithUndo(): Write<WaterLog> {
  const formatVolume = useVolumeFormatter();
  const deleteLog = useDeleteWaterLog();
  const restoreLog = useRestoreWaterLog();
  return async (log) => {
    const result = await deleteLog(log);
    if (result.isSuccess) {
      showToast({ message: `${formatVolume(log.ml)} deleted`, onUndo: () => restoreLog(log) });
    }
    return result;
  };
}
