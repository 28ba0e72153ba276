import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectActiveActivity } from '../database/activityRepository';
import { countRecords } from '../database/backup/recordCounts';
import { selectLastExportDate } from '../database/lastExportRepository';
import type { RecordCounts } from '../domain/backup/backupFormat';
import type { LocalDate } from '../domain/dates/localDate';
import { useServices } from './useServices';

export function useLastExportDate(): UseQueryResult<LocalDate | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['backup', 'lastExportDate'],
    queryFn: () => selectLastExportDate(database),
  });
}

/** The counts depend on every resource, so they are not cached after the screen closes. */
export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['backup', 'recordCounts'],
    queryFn: () => countRecords(database),
    gcTime: 0,
  });
}

export function useHasUnsavedActivity(): boolean {
  const { database } = useServices();
  const query = useQuery({
    queryKey: ['activities', 'hasUnsaved'],
    queryFn: async () => (await selectActiveActivity(database)) !== null,
    gcTime: 0,
  });
  return query.data === true;
}
