import type { ReactNode } from 'react';

export function WeeklyStepsCard(): ReactNode {
  return null;
}
