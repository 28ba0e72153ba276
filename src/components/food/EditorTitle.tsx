import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { Text } from '../ui/Text';

/** A header title that also names `date` when it is not today. */
export function EditorTitle({ title, date }: { title: string; date: LocalDate }): ReactNode {
  const today = useToday();
  const { formatDateTitle } = useFormatter();
  return (
    <>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {date !== today && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {formatDateTitle(date, today)}
        </Text>
      )}
    </>
  );
}
