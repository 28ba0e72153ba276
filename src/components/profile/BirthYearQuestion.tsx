import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { createBirthYearFieldSchema } from '../../domain/profile/profileFields';
import { useToday } from '../../hooks/useToday';
import { NumberField } from '../ui/FormField';
import { QuestionLayout, type QuestionProps } from './QuestionLayout';

export function BirthYearQuestion({ answers, onSubmit, ...layoutProps }: QuestionProps): ReactNode {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ birthYear: createBirthYearFieldSchema(today) })),
    defaultValues: { birthYear: String(answers.birthYear ?? '') },
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit((changes) => onSubmit(changes));
  return (
    <QuestionLayout
      {...layoutProps}
      question="Which year were you born?"
      hint="Your energy needs change a little with age."
      isDirty={isDirty}
      onPressSubmit={submitForm}
    >
      <NumberField
        control={control}
        name="birthYear"
        label="Birth year"
        size="large"
        inputMode="numeric"
        maxLength={4}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </QuestionLayout>
  );
}
