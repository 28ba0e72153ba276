import { useLastExportDate } from '../../hooks/backup';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

export function useLastExportText(): string {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { data: date } = useLastExportDate();
  if (date === undefined) return 'Save a copy of your records';
  if (date === null) return 'No export yet';
  return `Last export: ${date === today ? 'today' : formatDate(date, 'dayMonthYear')}`;
}
