import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { DISPLAY_UNITS } from '../../domain/units/units';
import { calculateBmi, classifyBmi } from '../../domain/weight/bmi';
import { createWeightFieldSchema } from '../../domain/weight/weightEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../ui/Banner';
import { NumberField } from '../ui/FormField';
import { GoalSummary } from './GoalSummary';
import { QuestionLayout, type QuestionProps } from './QuestionLayout';

export function GoalWeightQuestion({
  answers,
  onSubmit,
  ...layoutProps
}: QuestionProps): ReactNode {
  const { currentWeightKg, goalWeightKg: storedGoalKg, heightCm } = answers;
  const { formatUnitField } = useFormatter();
  const unit = DISPLAY_UNITS[answers.unit].weight;
  const goalSchema = createWeightFieldSchema(unit, storedGoalKg);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ goal: goalSchema })),
    defaultValues: { goal: formatUnitField(storedGoalKg, unit) },
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit(({ goal }) => onSubmit({ goalWeightKg: goal }));
  const typedGoalKg = goalSchema.safeParse(useWatch({ control, name: 'goal' })).data;
  const isUnderweight =
    typedGoalKg !== undefined &&
    heightCm !== undefined &&
    classifyBmi(calculateBmi(typedGoalKg, heightCm)) === 'underweight';

  return (
    <QuestionLayout
      {...layoutProps}
      question="What is your goal weight?"
      hint="To stay where you are, enter what you weigh now."
      isDirty={isDirty}
      onPressSubmit={submitForm}
    >
      <NumberField
        control={control}
        name="goal"
        label="Goal weight"
        unit={unit.symbol}
        size="large"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      {typedGoalKg !== undefined && currentWeightKg !== undefined && (
        <View style={styles.summary}>
          <GoalSummary
            weights={{ currentWeightKg, goalWeightKg: typedGoalKg, unit: answers.unit }}
          />
        </View>
      )}
      {isUnderweight && (
        <Banner
          tone="warning"
          icon="heart-outline"
          title="Below the normal range for your height"
          message="That is a BMI under 18.5. It’s worth talking this goal over with a doctor first."
        />
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
});
