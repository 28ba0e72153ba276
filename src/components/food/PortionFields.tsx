import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField, NumberField } from '../ui/FormField';

interface PortionFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  labelName: FieldPath<Values>;
  amountName: FieldPath<Values>;
  unit: string;
  placeholder: string;
  /** Distinguishes the rows of a list: `Portion 2`. */
  title?: string;
  /** A control after the fields. */
  accessory?: ReactNode;
}

/** The name and size of one portion, side by side. */
export function PortionFields<Values extends FieldValues, Output>(
  props: PortionFieldsProps<Values, Output>,
): ReactNode {
  const { control, labelName, amountName, unit, placeholder, title = 'Portion', accessory } = props;
  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name={labelName}
        label={title}
        aria-label={`${title} name`}
        placeholder={`e.g. ${placeholder}`}
        autoCapitalize="none"
        style={styles.label}
      />
      <NumberField
        control={control}
        name={amountName}
        label="Size"
        aria-label={`${title} size`}
        unit={unit}
        style={styles.amount}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  label: { flex: 4 },
  amount: { flex: 3 },
});
