import type { ReactNode } from 'react';
import { calculateNutrients } from '../../domain/food/serving';
import { sumNutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../ui/Button';
import type { FoodReview } from './useFoodReview';

export function AddAllButton({ review }: { review: FoodReview }): ReactNode {
  const { formatNumber } = useFormatter();
  const { rows, readyItems, addReadyRows } = review;
  const { kcal } = sumNutrients(
    readyItems.map(({ food, serving }) => calculateNutrients(food, serving)),
  );
  const action =
    readyItems.length === rows.length ? 'Add all' : `Add ${readyItems.length} of ${rows.length}`;
  return <Button label={`${action} · ${formatNumber(kcal)} kcal`} onPress={addReadyRows} />;
}
