import type { ReactNode } from 'react';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import { useInsertSavedMeal } from '../../hooks/savedMeals';
import { useServices } from '../../hooks/useServices';
import type { WriteResult } from '../../hooks/useWrite';
import { showToast } from '../../stores/toastStore';
import { MealNameSheet } from './MealNameSheet';

interface SaveMealSheetProps {
  items: FoodSnapshot[];
  onClose: () => void;
}

export function SaveMealSheet({ items, onClose }: SaveMealSheetProps): ReactNode {
  const { clock, generateId, haptics } = useServices();
  const insertSavedMeal = useInsertSavedMeal();

  async function saveMeal(name: string): Promise<WriteResult<void>> {
    const savedMeal = { id: generateId(), name, createdAt: clock.getTime(), items };
    const result = await insertSavedMeal(savedMeal);
    if (result.isSuccess) {
      haptics.playEffect('success');
      showToast({ message: `${name} is in your saved meals` });
    }
    return result;
  }

  return (
    <MealNameSheet
      title="Save as a meal"
      meal={{ name: '', items }}
      onSave={saveMeal}
      onClose={onClose}
    />
  );
}
