import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { DISPLAY_UNITS, type UnitSystem } from '../../domain/units/units';
import { createWeightFieldSchema } from '../../domain/weight/weightEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { NumberField } from '../ui/FormField';
import { QuestionLayout, type QuestionProps } from './QuestionLayout';
import { UnitSystemChips } from './UnitSystemChips';

export function CurrentWeightQuestion(props: QuestionProps): ReactNode {
  const { answers, onSubmit, ...layoutProps } = props;
  const { formatUnitField } = useFormatter();
  const [{ unit, exactKg }, setDraft] = useState({
    unit: answers.unit,
    exactKg: answers.currentWeightKg,
  });
  const weightUnit = DISPLAY_UNITS[unit].weight;
  const weightSchema = createWeightFieldSchema(weightUnit, exactKg);
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(z.object({ weight: weightSchema })),
    defaultValues: { weight: formatUnitField(exactKg, weightUnit) },
  });
  const submitForm = handleSubmit(({ weight }) => onSubmit({ currentWeightKg: weight, unit }));

  function changeUnit(nextUnit: UnitSystem): void {
    const typedText = getValues('weight');
    const weightKg = weightSchema.safeParse(typedText).data;
    setDraft({ unit: nextUnit, exactKg: weightKg });
    reset({ weight: formatUnitField(weightKg, DISPLAY_UNITS[nextUnit].weight) || typedText });
  }

  return (
    <QuestionLayout
      {...layoutProps}
      question="What do you weigh now?"
      hint="This is the first point of your weight trend. A rough figure is fine."
      onPressSubmit={submitForm}
    >
      <UnitSystemChips value={unit} onChange={changeUnit} />
      <NumberField
        control={control}
        name="weight"
        label="Current weight"
        unit={weightUnit.symbol}
        size="large"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </QuestionLayout>
  );
}
