import type { ReactNode } from 'react';
import type { Sex } from '../../domain/profile/profile';
import { IconTile } from '../ui/Tile';
import { ChoiceQuestion } from './ChoiceQuestion';
import type { QuestionProps } from './QuestionLayout';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male' };

const OPTIONS = (['female', 'male'] as const).map((sex) => ({
  value: sex,
  label: SEX_LABELS[sex],
  leading: <IconTile icon={sex} size={56} />,
}));

export function SexQuestion({ answers, onSubmit, ...layoutProps }: QuestionProps): ReactNode {
  return (
    <ChoiceQuestion
      {...layoutProps}
      question="What is your sex?"
      hint="It changes how much energy your body uses at rest."
      options={OPTIONS}
      initialValue={answers.sex}
      onSubmitValue={(sex) => onSubmit({ sex })}
    />
  );
}
