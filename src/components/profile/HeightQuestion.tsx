import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { NumberFormatter } from '../../domain/locale/numberFormatter';
import { createHeightFormSchema, type HeightFields } from '../../domain/profile/profileFields';
import { convertToImperialHeight } from '../../domain/units/height';
import type { UnitSystem } from '../../domain/units/units';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { NumberField } from '../ui/FormField';
import { QuestionLayout, type QuestionProps } from './QuestionLayout';
import { UnitSystemChips } from './UnitSystemChips';

function formatHeightFields(
  heightCm: number | undefined,
  formatter: NumberFormatter,
): HeightFields {
  if (heightCm === undefined) return { centimeters: '', feet: '', inches: '' };
  const { feet, inches } = convertToImperialHeight(heightCm);
  const centimeters = formatter.formatFieldNumber(heightCm, 1);
  return { centimeters, feet: String(feet), inches: String(inches) };
}

export function HeightQuestion({ answers, onSubmit, ...layoutProps }: QuestionProps): ReactNode {
  const formatter = useFormatter();
  const [{ unit, exactCm }, setDraft] = useState({ unit: answers.unit, exactCm: answers.heightCm });
  const schema = createHeightFormSchema(unit, exactCm);
  const { control, handleSubmit, getValues, reset, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: formatHeightFields(exactCm, formatter),
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit(({ heightCm }) => onSubmit({ heightCm, unit }));
  const fieldProps = { control, size: 'large', onSubmitEditing: () => submitForm() } as const;

  function changeUnit(nextUnit: UnitSystem): void {
    if (nextUnit === unit) return;
    const heightCm = schema.safeParse(getValues()).data?.heightCm;
    setDraft({ unit: nextUnit, exactCm: heightCm });
    reset(formatHeightFields(heightCm, formatter));
  }

  return (
    <QuestionLayout
      {...layoutProps}
      question="How tall are you?"
      hint="Your height goes into your calorie target and your BMI."
      isDirty={isDirty || exactCm !== answers.heightCm}
      onPressSubmit={submitForm}
    >
      <UnitSystemChips value={unit} onChange={changeUnit} />
      {unit === 'metric' ? (
        <NumberField {...fieldProps} name="centimeters" label="Height" unit="cm" autoFocus />
      ) : (
        <View style={styles.row}>
          <NumberField
            {...fieldProps}
            name="feet"
            label="Feet"
            unit="ft"
            inputMode="numeric"
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('inches')}
            style={styles.column}
          />
          <NumberField
            {...fieldProps}
            name="inches"
            label="Inches"
            unit="in"
            style={styles.column}
          />
        </View>
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  column: { flex: 1 },
});
