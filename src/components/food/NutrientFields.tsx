import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  findMismatchedMacroKcal,
  type NutrientFieldValues,
} from '../../domain/food/nutrientFields';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS } from '../nutrition/macros';
import { Banner } from '../ui/Banner';
import { FieldError } from '../ui/FieldError';
import { NumberField } from '../ui/FormField';

interface NutrientFieldsProps {
  hasAutoFocus?: boolean;
  /** A field before Calories, on the same row. */
  leadingField?: ReactNode;
}

/** The `nutrients` fields of the enclosing form, with a note when kcal and macros disagree. */
export function NutrientFields({ hasAutoFocus, leadingField }: NutrientFieldsProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { control } = useFormContext<{ nutrients: NutrientFieldValues }>();
  const { errors, dirtyFields } = useFormState({ control });
  const macroKcal = findMismatchedMacroKcal(useWatch({ control, name: 'nutrients' }));
  const isEditedAndValid = dirtyFields.nutrients !== undefined && errors.nutrients === undefined;
  return (
    <>
      <View style={styles.row}>
        {leadingField ? <View style={styles.column}>{leadingField}</View> : null}
        <NumberField
          control={control}
          name="nutrients.kcal"
          label="Calories"
          unit="kcal"
          autoFocus={hasAutoFocus}
          style={styles.column}
        />
      </View>
      <View style={styles.row}>
        {MACROS.map(({ key, label }) => (
          <NumberField
            key={key}
            control={control}
            name={`nutrients.${key}`}
            label={label}
            unit="g"
            placeholder="0"
            style={styles.column}
          />
        ))}
      </View>
      <FieldError message={errors.nutrients?.message} />
      {macroKcal !== null && isEditedAndValid && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          title="Worth a second look"
          message={`These macros come to about ${formatNumber(macroKcal)} kcal. Fibre or alcohol can explain a gap, so you can still save.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
