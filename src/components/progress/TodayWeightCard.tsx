import type { ReactNode } from 'react';

export function TodayWeightCard(): ReactNode {
  return null;
}
