import type { ReactNode } from 'react';
import { MEAL_LABELS, MEALS, type Meal } from '../../domain/diary/meal';
import { ChipGroup } from '../ui/ChipGroup';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

interface MealChipsProps {
  value: Meal;
  onChange: (meal: Meal) => void;
  fill?: 'surface' | 'surfaceVariant';
}

export function MealChips(props: MealChipsProps): ReactNode {
  return <ChipGroup accessibilityLabel="Meal" options={MEAL_OPTIONS} {...props} />;
}
