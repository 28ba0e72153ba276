import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { EMPTY_PORTION_ROW, type FoodFormValues } from '../../domain/food/foodForm';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SectionHeader } from '../ui/SectionHeader';
import { FieldAccessory } from './FieldAccessory';
import { PortionFields } from './PortionFields';

/** The portion rows of the enclosing food form. */
export function FoodPortionFields(): ReactNode {
  const { control } = useFormContext<FoodFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'portions' });
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  return (
    <>
      <SectionHeader title="Portions" detail="How you usually have it" />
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
