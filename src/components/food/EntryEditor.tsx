import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getDefaultStatus, type DiaryEntry, type MealSlot } from '../../domain/diary/diaryEntry';
import { projectDaySummary } from '../../domain/diary/dayProjection';
import { isSameSchedule, type EntrySchedule } from '../../domain/diary/entrySchedule';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { useDaySummary } from '../../hooks/daySummaries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useToday';
import type { WriteResult } from '../../hooks/useWrite';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { EditorTitle } from './EditorTitle';
import { NutrientPreviewCard } from './NutrientPreviewCard';
import { ScheduleFields } from './ScheduleFields';
import { useFrozenValue } from './useFrozenValue';

const PREVIEW_CARD_HEIGHT = 182;

/** What a screen passes to `ServingEditor` or `QuickAddEditor`. */
export interface EntryEditorOptions<Output> {
  title: string;
  /** Renders the header's button. One that leaves the screen calls `disableGuard` first. */
  renderAction?: (disableGuard: () => void) => ReactNode;
  slot: MealSlot;
  /** The entry that saving replaces. Undefined for a new entry. */
  entry?: DiaryEntry;
  /** Resolves to the stored entries. */
  onSave: (output: Output, schedule: EntrySchedule) => Promise<WriteResult<readonly DiaryEntry[]>>;
  /** Confirms the save and leaves the screen, after a successful `onSave`. */
  onSaved: (schedule: EntrySchedule, entries: readonly DiaryEntry[]) => void;
}

interface EntryEditorProps<Values extends FieldValues, Output> extends EntryEditorOptions<Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The nutrients of the current values of `form`. */
  nutrients: Nutrients;
  heading?: ReactNode;
  /** The fields of `form`. */
  children: ReactNode;
}

/** The frame of every entry screen: live nutrients, the schedule, saving and the discard guard. */
export function EntryEditor<Values extends FieldValues, Output>(
  props: EntryEditorProps<Values, Output>,
): ReactNode {
  const { title, slot, entry, onSave, onSaved, form, nutrients, heading, children } = props;
  const today = useToday();
  const [initialStatus] = useState(entry?.status ?? getDefaultStatus(slot.date, today));
  const defaultSchedule = { date: slot.date, meal: slot.meal, status: initialStatus };
  // `slot` changes at midnight. The fields that the user has not set follow it.
  const [overrides, setOverrides] = useState<Partial<EntrySchedule>>({});
  const schedule = { ...defaultSchedule, ...overrides };
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty || !isSameSchedule(schedule, defaultSchedule));
  const summaryQuery = useDaySummary(schedule.date);
  // A save refreshes the summary before the screen closes, which would count the entry twice.
  const summaryBeforeSave = useFrozenValue(summaryQuery.data, isSubmitting);
  const draft = { ...nutrients, status: schedule.status };

  async function saveEntry(output: Output): Promise<void> {
    const result = await onSave(output, schedule);
    if (!result.isSuccess) return;
    disableGuard();
    onSaved(schedule, result.data);
  }

  return (
    <Screen
      title={<EditorTitle title={title} date={schedule.date} />}
      action={props.renderAction?.(disableGuard)}
      footer={
        <Button
          label={entry ? 'Save' : `Add to ${schedule.meal}`}
          onPress={() => form.handleSubmit(saveEntry)()}
        />
      }
    >
      {heading}
      <QueryView query={summaryQuery} skeletonHeight={PREVIEW_CARD_HEIGHT}>
        {(summary) => (
          <NutrientPreviewCard
            draft={draft}
            projectedDay={projectDaySummary(summaryBeforeSave ?? summary, draft, entry)}
          />
        )}
      </QueryView>
      <FormProvider {...form}>{children}</FormProvider>
      <ScheduleFields
        schedule={schedule}
        initialStatus={initialStatus}
        hasDateRow={entry !== undefined || slot.date !== today || 'date' in overrides}
        onChange={(changes) => setOverrides({ ...overrides, ...changes })}
      />
    </Screen>
  );
}
