import type { ReactNode } from 'react';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import {
  calculateBudgetKcal,
  calculateDayProgress,
  calculateRemainingKcal,
  type DaySummary,
} from '../../domain/nutrition/daySummary';
import { ProgressRing } from '../ui/ProgressRing';

const INNER_RING_RATIO = 0.76;

interface BudgetRingProps {
  /** Undefined while the day loads. */
  summary: DaySummary | undefined;
  size: number;
  strokeWidth: number;
  hasDottedTrack?: boolean;
  children: ReactNode;
}

/** The eaten and planned shares of the day's budget. Any excess continues on an inner ring. */
export function BudgetRing({ summary, ...ringProps }: BudgetRingProps): ReactNode {
  if (summary === undefined)
    return <ProgressRing {...ringProps} fraction={0} projectedFraction={0} />;

  const { size, strokeWidth, children } = ringProps;
  const excessKcal = -calculateRemainingKcal(summary);
  return (
    <ProgressRing {...ringProps} {...calculateDayProgress(summary, 'kcal')}>
      {excessKcal > 0 ? (
        <ProgressRing
          fraction={calculateFraction(excessKcal, calculateBudgetKcal(summary))}
          size={size * INNER_RING_RATIO}
          strokeWidth={strokeWidth / 2}
        >
          {children}
        </ProgressRing>
      ) : (
        children
      )}
    </ProgressRing>
  );
}
