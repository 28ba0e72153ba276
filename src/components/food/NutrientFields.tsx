import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  findMismatchedMacroKcal,
  type NutrientFieldValues,
} from '../../domain/food/nutrientFields';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS } from '../nutrition/macros';
import { Banner } from '../ui/Banner';
import { FieldError } from '../ui/FieldError';
import { NumberField } from '../ui/FormField';

/** Holds a value such as 12.58 at the default text size. The rows wrap for larger text. */
const MIN_FIELD_WIDTH = 90;

interface NutrientFieldsProps {
  hasAutoFocus?: boolean;
  /** A field before Calories, on the same row. */
  leadingField?: ReactNode;
}

/** The `nutrients` fields of the enclosing form, with a note when kcal and macros disagree. */
export function NutrientFields({ hasAutoFocus, leadingField }: NutrientFieldsProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const { control } = useFormContext<{ nutrients: NutrientFieldValues }>();
  const { errors, dirtyFields } = useFormState({ control });
  const macroKcal = findMismatchedMacroKcal(useWatch({ control, name: 'nutrients' }));
  const isEditedAndValid = dirtyFields.nutrients !== undefined && errors.nutrients === undefined;
  return (
    <>
      <View style={styles.row}>
        {leadingField ? <View style={columnStyle}>{leadingField}</View> : null}
        <NumberField
          control={control}
          name="nutrients.kcal"
          label="Calories"
          unit="kcal"
          autoFocus={hasAutoFocus}
          style={columnStyle}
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
            style={columnStyle}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1, flexShrink: 1 },
});
