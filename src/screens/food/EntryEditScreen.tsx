import type { ReactNode } from 'react';
import type { EntryEditorOptions } from '../../components/food/EntryEditor';
import { QuickAddEditor } from '../../components/food/QuickAddEditor';
import { SnapshotEditor } from '../../components/food/SnapshotEditor';
import { IconButton } from '../../components/ui/IconButton';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import type { EntrySchedule } from '../../domain/diary/entrySchedule';
import { useSaveDiaryEntries } from '../../hooks/diary';
import { useDeleteEntryWithUndo } from '../../hooks/useDeleteEntryWithUndo';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { showToast } from '../../stores/toastStore';

export function EntryEditScreen({ navigation, route }: ScreenProps<'EntryEdit'>): ReactNode {
  const { entry } = route.params;
  const { haptics } = useServices();
  const { formatDate } = useFormatter();
  const saveEntries = useSaveDiaryEntries();
  const deleteEntry = useDeleteEntryWithUndo();

  function handleSaved({ date }: EntrySchedule): void {
    haptics.playEffect('success');
    if (date !== entry.date) {
      showToast({
        message: `${entry.foodName} moved to ${formatDate(date, 'weekdayDayMonth')}`,
        onUndo: () => saveEntries([entry]),
      });
    }
    navigation.goBack();
  }

  async function handleDelete(disableGuard: () => void): Promise<void> {
    const result = await deleteEntry(entry);
    if (!result.isSuccess) return;
    disableGuard();
    navigation.goBack();
  }

  const editorOptions: EntryEditorOptions<FoodSnapshot> = {
    title: 'Edit entry',
    slot: entry,
    renderAction: (disableGuard) => (
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete entry"
        onPress={() => handleDelete(disableGuard)}
      />
    ),
    onSave: (snapshot, schedule) => saveEntries([{ ...entry, ...snapshot, ...schedule }]),
    onSaved: handleSaved,
  };
  return entry.serving === null ? (
    <QuickAddEditor {...editorOptions} entry={entry} initialValues={entry} />
  ) : (
    <SnapshotEditor {...editorOptions} entry={entry} savedServing={entry.serving} />
  );
}
