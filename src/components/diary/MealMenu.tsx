import { useState, type ReactNode } from 'react';
import type { DiaryEntry, MealSlot } from '../../domain/diary/diaryEntry';
import { MEAL_LABELS } from '../../domain/diary/meal';
import { useDeleteEntryGroupWithUndo } from '../../hooks/useDeleteEntryWithUndo';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { CopyEntriesSheet } from './CopyEntriesSheet';
import { SaveMealSheet } from './SaveMealSheet';

/** The options button of a meal that has entries, with the sheets that it opens. */
export function MealMenu({ slot, entries }: { slot: MealSlot; entries: DiaryEntry[] }): ReactNode {
  const deleteGroup = useDeleteEntryGroupWithUndo();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'copy' | 'save' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  const group = { name: MEAL_LABELS[slot.meal], entries };

  const actions: SheetAction[] = [
    {
      icon: 'copy-outline',
      label: `Copy ${slot.meal}`,
      description: 'To one day or several',
      onPress: () => setActiveSheet('copy'),
    },
    {
      icon: 'bookmark-outline',
      label: 'Save as a meal',
      description: 'Log it again in one tap',
      onPress: () => setActiveSheet('save'),
    },
    {
      icon: 'trash-outline',
      label: `Delete ${slot.meal}`,
      isDestructive: true,
      onPress: () => deleteGroup(group),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`${group.name} options`}
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <ActionSheet title={group.name} actions={actions} onClose={closeSheet} />
      )}
      {activeSheet === 'copy' && (
        <CopyEntriesSheet
          group={group}
          sourceDate={slot.date}
          sourceMeal={slot.meal}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'save' && <SaveMealSheet items={entries} onClose={closeSheet} />}
    </>
  );
}
