import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteDiaryEntries,
  selectDiaryEntries,
  updateEntryStatus,
  upsertDiaryEntries,
} from '../database/diaryRepository';
import { addDays, type LocalDate } from '../domain/dates/localDate';
import { createDiaryDay, type DiaryDay } from '../domain/diary/diaryDay';
import type { DiaryEntry, EntryStatus } from '../domain/diary/diaryEntry';
import { copyEntries, type CopyEntriesInput } from '../usecases/diary/copyEntries';
import {
  logFoods,
  logSnapshots,
  type LogFoodsInput,
  type LogSnapshotsInput,
} from '../usecases/diary/logFoods';
import type { Resource } from './queryClient';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

/** Includes `foods`, because search ranking and suggestions depend on the diary. */
const DIARY_RESOURCES: readonly Resource[] = ['diary', 'daySummaries', 'foods'];

export function useDiaryDay<Data = DiaryDay>(
  date: LocalDate,
  select?: (day: DiaryDay) => Data,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['diary', 'day', date],
    queryFn: async () =>
      createDiaryDay(date, await selectDiaryEntries(database, addDays(date, -1), date)),
    placeholderData: keepPreviousData,
    select,
  });
}

export function useDiaryEntries(date: LocalDate): UseQueryResult<DiaryEntry[]> {
  return useDiaryDay(date, (day) => day.entries);
}

export function useLogFoods(): Write<LogFoodsInput, DiaryEntry[]> {
  return useWrite(logFoods, DIARY_RESOURCES);
}

export function useLogSnapshots(): Write<LogSnapshotsInput, DiaryEntry[]> {
  return useWrite(logSnapshots, DIARY_RESOURCES);
}

export function useCopyEntries(): Write<CopyEntriesInput, DiaryEntry[]> {
  return useWrite(copyEntries, DIARY_RESOURCES);
}

export function useSetEntryStatus(): Write<{ entryIds: readonly string[]; status: EntryStatus }> {
  return useWrite(
    ({ database }, { entryIds, status }) => updateEntryStatus(database, entryIds, status),
    DIARY_RESOURCES,
  );
}

/** Stores edited entries, or restores deleted ones under their ids. Resolves to `entries`. */
export function useSaveDiaryEntries(): Write<readonly DiaryEntry[], readonly DiaryEntry[]> {
  return useWrite(async ({ database }, entries) => {
    await database.runTransaction((transaction) => upsertDiaryEntries(transaction, entries));
    return entries;
  }, DIARY_RESOURCES);
}

export function useDeleteDiaryEntries(): Write<readonly string[]> {
  return useWrite(
    ({ database }, entryIds) => deleteDiaryEntries(database, entryIds),
    DIARY_RESOURCES,
  );
}
