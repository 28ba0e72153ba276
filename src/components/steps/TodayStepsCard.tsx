import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';

export function TodayStepsCard(props: { date: LocalDate }): ReactNode {
  return null;
}
