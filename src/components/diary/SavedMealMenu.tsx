import { useState, type ReactNode } from 'react';
import type { SavedMeal } from '../../domain/diary/savedMeal';
import { useDeleteSavedMeal, useInsertSavedMeal, useRenameSavedMeal } from '../../hooks/savedMeals';
import { showToast } from '../../stores/toastStore';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { MealNameSheet } from './MealNameSheet';

/** The options button of a saved meal, with the sheets that it opens. */
export function SavedMealMenu({ savedMeal }: { savedMeal: SavedMeal }): ReactNode {
  const renameSavedMeal = useRenameSavedMeal();
  const deleteSavedMeal = useDeleteSavedMeal();
  const insertSavedMeal = useInsertSavedMeal();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  async function deleteWithUndo(): Promise<void> {
    const result = await deleteSavedMeal(savedMeal.id);
    if (!result.isSuccess) return;
    showToast({ message: `${savedMeal.name} deleted`, onUndo: () => insertSavedMeal(savedMeal) });
  }

  const actions: SheetAction[] = [
    { icon: 'create-outline', label: 'Rename', onPress: () => setActiveSheet('rename') },
    {
      icon: 'trash-outline',
      label: 'Delete',
      description: 'Your diary stays as it is',
      isDestructive: true,
      onPress: deleteWithUndo,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`${savedMeal.name} options`}
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <ActionSheet title={savedMeal.name} actions={actions} onClose={closeSheet} />
      )}
      {activeSheet === 'rename' && (
        <MealNameSheet
          title="Rename meal"
          meal={savedMeal}
          onSave={(name) => renameSavedMeal({ id: savedMeal.id, name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
