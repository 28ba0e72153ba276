import type { ReactNode } from 'react';
import type { DiaryEntry } from '../../domain/diary/diaryEntry';
import {
  createFoodSnapshot,
  type FoodSnapshot,
  type ServingSnapshot,
} from '../../domain/diary/foodSnapshot';
import { useStoredFood } from '../../hooks/foods';
import type { EntryEditorOptions } from './EntryEditor';
import { ServingEditor } from './ServingEditor';

interface SnapshotEditorProps extends EntryEditorOptions<FoodSnapshot> {
  entry: DiaryEntry;
  /** `entry.serving`, known not to be null. */
  savedServing: ServingSnapshot;
}

/** Recalculates `entry` from its snapshot. The stored food only contributes further portions. */
export function SnapshotEditor(props: SnapshotEditorProps): ReactNode {
  const { savedServing, onSave, ...editorOptions } = props;
  const { foodName, emoji } = editorOptions.entry;
  const storedFood = useStoredFood(savedServing.foodId).data;
  const source = { ...savedServing, id: savedServing.foodId, name: foodName, emoji };
  return (
    <ServingEditor
      {...editorOptions}
      source={source}
      // Portions in ml do not apply to a snapshot in g, nor the reverse.
      food={storedFood?.baseUnit === savedServing.baseUnit ? storedFood : undefined}
      initialServing={savedServing}
      extraPortion={savedServing.portion}
      onSave={(serving, schedule) => onSave(createFoodSnapshot(source, serving), schedule)}
    />
  );
}
