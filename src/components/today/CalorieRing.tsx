import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import {
  calculateBudgetKcal,
  calculateDayProgress,
  calculateRemainingKcal,
  type DaySummary,
} from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const STROKE_RATIO = 0.09;
const ICON_RATIO = 0.27;
const INNER_RING_RATIO = 0.76;

/** The eaten and planned shares of the day's budget. Any excess continues on an inner ring. */
export function CalorieRing({ summary, size }: { summary: DaySummary; size: number }): ReactNode {
  const { formatNumber } = useFormatter();
  const eatenKcal = summary.eaten.kcal;
  const budgetKcal = calculateBudgetKcal(summary);
  const excessFraction = calculateFraction(-calculateRemainingKcal(summary), budgetKcal);
  const strokeWidth = size * STROKE_RATIO;
  const icon = <Icon name="flame" size={Math.round(size * ICON_RATIO)} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNumber(eatenKcal)} of ${formatNumber(budgetKcal)} kcal eaten`}
    >
      <ProgressRing
        {...calculateDayProgress(summary, 'kcal')}
        size={size}
        strokeWidth={strokeWidth}
      >
        {excessFraction > 0 ? (
          <ProgressRing
            fraction={excessFraction}
            size={size * INNER_RING_RATIO}
            strokeWidth={strokeWidth / 2}
          >
            {icon}
          </ProgressRing>
        ) : (
          icon
        )}
      </ProgressRing>
    </View>
  );
}
