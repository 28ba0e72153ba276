import type { ReactNode } from 'react';

export function WaterGoalSheet(props: { onClose: () => void }): ReactNode {
  return null;
}
