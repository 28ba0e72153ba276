import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { createMealNameFormSchema, type SavedMeal } from '../../domain/diary/savedMeal';
import { useSavedMeals } from '../../hooks/savedMeals';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import type { Write } from '../../hooks/useWrite';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { MealItemList } from './MealItemList';

interface MealNameSheetProps {
  title: string;
  /** `name` is empty for a meal that is not saved yet. */
  meal: Pick<SavedMeal, 'name' | 'items'>;
  onSave: Write<string>;
  onClose: () => void;
}

/** Asks for the name of a saved meal, and closes once `onSave` succeeds. */
export function MealNameSheet({ title, meal, onSave, onClose }: MealNameSheetProps): ReactNode {
  const otherMeals = useSavedMeals().data?.filter(({ name }) => name !== meal.name) ?? [];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMealNameFormSchema(otherMeals)),
    defaultValues: { name: meal.name },
  });
  const { isDirty } = formState;
  const submitName = useExclusiveHandler(
    handleSubmit(async ({ name }) => {
      const result = await onSave(name);
      if (result.isSuccess) onClose();
    }),
  );

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitName} />}
    >
      <FormField
        control={control}
        name="name"
        label="Meal name"
        placeholder="My usual"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <MealItemList items={meal.items} />
    </Sheet>
  );
}
