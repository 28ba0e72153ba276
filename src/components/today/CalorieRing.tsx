import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCalorieProgress } from '../../domain/diary/diaryText';
import type { DaySummary } from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { BudgetRing } from '../diary/BudgetRing';
import { Icon } from '../ui/Icon';

const STROKE_RATIO = 0.09;
const ICON_RATIO = 0.27;

/** A `BudgetRing` around a flame, with a spoken summary. */
export function CalorieRing({ summary, size }: { summary: DaySummary; size: number }): ReactNode {
  const formatter = useFormatter();
  return (
    <View accessible role="img" aria-label={formatCalorieProgress(summary, formatter)}>
      <BudgetRing summary={summary} size={size} strokeWidth={size * STROKE_RATIO}>
        <Icon name="flame" size={Math.round(size * ICON_RATIO)} />
      </BudgetRing>
    </View>
  );
}
