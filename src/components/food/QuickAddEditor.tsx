import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import {
  createQuickAddFormSchema,
  createQuickAddFormValues,
  parsePreviewNutrients,
} from '../../domain/diary/quickAdd';
import { useFormatter } from '../../hooks/useFormatter';
import { FormField } from '../ui/FormField';
import { EntryEditor, type EntryEditorOptions } from './EntryEditor';
import { NutrientFields } from './NutrientFields';

interface QuickAddEditorProps extends EntryEditorOptions<FoodSnapshot> {
  initialValues: Partial<FoodSnapshot>;
}

/** The editor of an entry whose nutrients are typed instead of calculated from a food. */
export function QuickAddEditor({
  initialValues,
  ...editorOptions
}: QuickAddEditorProps): ReactNode {
  const { entry } = editorOptions;
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(createQuickAddFormSchema(entry)),
    defaultValues: createQuickAddFormValues(initialValues, formatter),
  });
  const nutrientFields = useWatch({ control: form.control, name: 'nutrients' });
  return (
    <EntryEditor {...editorOptions} form={form} nutrients={parsePreviewNutrients(nutrientFields)}>
      <NutrientFields hasAutoFocus={entry === undefined} />
      <FormField
        control={form.control}
        name="name"
        label="Name (optional)"
        placeholder="e.g. Lunch out"
      />
    </EntryEditor>
  );
}
