import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';

export function TodayWaterCard(props: { date: LocalDate }): ReactNode {
  return null;
}
