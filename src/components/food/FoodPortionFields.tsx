import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { BaseUnit } from '../../domain/food/food';
import { EMPTY_PORTION_ROW, type FoodFormValues } from '../../domain/food/foodForm';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { FieldAccessory } from './FieldAccessory';
import { PortionFields } from './PortionFields';

const PER_100_HINTS: Record<BaseUnit, string> = {
  g: 'Without a portion, you’ll log this by weight.',
  ml: 'Without a portion, you’ll log this by volume.',
};
const PER_SERVING_HINT = 'The serving above is saved as a portion too.';

/** The portion rows of the enclosing food form. */
export function FoodPortionFields(): ReactNode {
  const { control } = useFormContext<FoodFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  const [baseUnit, basis] = useWatch({ control, name: ['baseUnit', 'basis'] });
  return (
    <>
      <View>
        <SectionHeader title="Portions" detail="Optional" />
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {basis === 'perServing' ? PER_SERVING_HINT : PER_100_HINTS[baseUnit]}
        </Text>
      </View>
      {fields.map((field, index) => (
        <PortionFields
          key={field.id}
          control={control}
          labelName={`portions.${index}.label`}
          amountName={`portions.${index}.amount`}
          title={`Portion ${index + 1}`}
          unit={baseUnit}
          placeholder={baseUnit === 'g' ? 'bowl' : 'glass'}
          accessory={
            <FieldAccessory>
              <IconButton
                icon="close"
                variant="tonal"
                accessibilityLabel={`Remove portion ${index + 1}`}
                onPress={() => remove(index)}
              />
            </FieldAccessory>
          }
        />
      ))}
      <Button
        label="Add a portion"
        icon="add"
        size="small"
        variant="tonal"
        onPress={() => append(EMPTY_PORTION_ROW, { focusName: `portions.${fields.length}.label` })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
