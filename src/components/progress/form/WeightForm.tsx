import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { LocalDate } from '../../../domain/dates/localDate';
import { getNearbyRange } from '../../../domain/weight/weightDraft';
import { createWeightFieldSchema, type WeightEntry } from '../../../domain/weight/weightEntry';
import { useProfile } from '../../../hooks/profile';
import { useDeleteWeightWithUndo } from '../../../hooks/useDeleteWeightWithUndo';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useOpenProgress } from '../../../hooks/useOpenProgress';
import { useSaveWeight } from '../../../hooks/useSaveWeight';
import { useToday } from '../../../hooks/useToday';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { useWeightSeries, type WeightSeries } from '../../../hooks/weights';
import { useStackNavigation } from '../../../navigation/stack';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DateButton } from './DateButton';
import { DRAFT_SUMMARY_HEIGHT, DraftSummary } from './DraftSummary';
import { WeightPicker } from './WeightPicker';

interface WeightFormProps {
  title: string;
  /** The date of a new entry. Without it, the form follows today. */
  defaultDate?: LocalDate;
  editedEntry?: WeightEntry;
}

/** The screen that adds a weight, or edits `editedEntry`. */
export function WeightForm({ title, defaultDate, editedEntry }: WeightFormProps): ReactNode {
  const navigation = useStackNavigation();
  const openProgress = useOpenProgress();
  const today = useToday();
  const { currentWeightKg } = useProfile();
  const { unit, formatWeightValue } = useWeightFormatter();
  const saveWeight = useSaveWeight(editedEntry);
  const deleteEntry = useDeleteWeightWithUndo();

  const [initialKg] = useState(editedEntry?.weightKg ?? currentWeightKg);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const initialDate = editedEntry?.date ?? defaultDate ?? today;
  const date = pickedDate ?? initialDate;
  const nearbyQuery = useWeightSeries(getNearbyRange(date));
  const weightSchema = createWeightFieldSchema(unit, initialKg);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ weight: weightSchema })),
    defaultValues: { weight: formatWeightValue(initialKg) },
  });
  const disableGuard = useDiscardGuard(formState.isDirty || date !== initialDate);

  function listOtherEntries({ entries }: WeightSeries): WeightEntry[] {
    return entries.filter((entry) => entry.id !== editedEntry?.id);
  }

  const submitForm = handleSubmit(async ({ weight }) => {
    // The cached series can still be that of the previously picked date.
    const { data, isSuccess } = await nearbyQuery.refetch();
    if (!isSuccess) return;
    const outcome = await saveWeight({ date, weightKg: weight }, listOtherEntries(data));
    if (outcome === null) return;
    disableGuard();
    if (outcome.hasJustReachedGoal) openProgress();
    else navigation.goBack();
  });

  async function handleDelete(entry: WeightEntry): Promise<void> {
    const result = await deleteEntry(entry);
    if (!result.isSuccess) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      dismissButton="close"
      action={
        editedEntry && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Delete weigh-in"
            onPress={() => handleDelete(editedEntry)}
          />
        )
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <View style={styles.content}>
        <DateButton date={date} onChange={setPickedDate} />
        <Controller
          control={control}
          name="weight"
          render={({ field, fieldState }) => (
            <>
              <WeightPicker
                initialKg={initialKg}
                text={field.value}
                onChangeText={field.onChange}
                errorMessage={fieldState.error?.message}
              />
              <QueryView query={nearbyQuery} skeletonHeight={DRAFT_SUMMARY_HEIGHT}>
                {(series) => (
                  <DraftSummary
                    date={date}
                    weightKg={weightSchema.safeParse(field.value).data}
                    storedEntries={listOtherEntries(series)}
                  />
                )}
              </QueryView>
            </>
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8 },
});
