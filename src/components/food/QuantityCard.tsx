import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { NutrientDensity } from '../../domain/food/food';
import { getQuantityScale, stepQuantity } from '../../domain/food/quantityScale';
import { calculateNutrients, isBaseUnitPortion, type Serving } from '../../domain/food/serving';
import { formatQuantity, formatServing, formatServingAmount } from '../../domain/food/servingText';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { QuantityStepper } from './QuantityStepper';
import type { ServingForm } from './useServingForm';

interface QuantityCardProps {
  servingForm: ServingForm;
  density: NutrientDensity;
}

/** The serving in words, beside its stepper and above shortcuts to common quantities. */
export function QuantityCard({ servingForm, density }: QuantityCardProps): ReactNode {
  const { form, portion, serving, setQuantity } = servingForm;
  const formatter = useFormatter();
  const { range, presets } = getQuantityScale(portion);
  const quantity = serving?.quantity ?? 0;

  // The kcal are repeated here because the keyboard scrolls the nutrient card out of view.
  function formatDetail(validServing: Serving): string {
    const kcalText = `${formatter.formatNumber(calculateNutrients(density, validServing).kcal)} kcal`;
    if (isBaseUnitPortion(portion)) return kcalText;
    return `${formatServingAmount(validServing, density.baseUnit, 'metric', formatter)} · ${kcalText}`;
  }

  return (
    <Controller
      control={form.control}
      name="quantity"
      render={({ field, fieldState }) => (
        <Card style={styles.card}>
          <View style={styles.row}>
            <View accessible aria-live="polite" style={styles.texts}>
              <Text variant="heading">
                {serving ? formatServing(serving, formatter) : 'How much?'}
              </Text>
              <Text variant="caption" color="onSurfaceVariant">
                {serving ? formatDetail(serving) : 'Type or tap an amount'}
              </Text>
            </View>
            <QuantityStepper
              inputRef={field.ref}
              text={field.value}
              errorMessage={fieldState.error?.message}
              canDecrease={quantity > range.min}
              canIncrease={quantity < range.max}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onStep={(direction) => setQuantity(stepQuantity({ portion, quantity }, direction))}
            />
          </View>
          <FieldError message={fieldState.error?.message} />
          <ChipGroup
            accessibilityLabel="Common quantities"
            fill="surfaceVariant"
            options={presets.map((value) => ({ value, label: formatQuantity(value, formatter) }))}
            value={quantity}
            onChange={setQuantity}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, paddingLeft: 6 },
});
