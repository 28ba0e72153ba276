import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NutrientDensity } from '../../domain/food/food';
import { formatServingDetail } from '../../domain/food/foodText';
import { getQuantityScale, stepQuantity } from '../../domain/food/quantityScale';
import { formatQuantity, formatServing } from '../../domain/food/servingText';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { QuantityStepper } from './QuantityStepper';
import type { ServingForm } from './useServingForm';

/** With less room, the stepper takes its own line. The text's length must not move the buttons. */
const MIN_TEXT_WIDTH = 118;

interface QuantityCardProps {
  servingForm: ServingForm;
  density: NutrientDensity;
}

/** The serving in words, beside its stepper and above shortcuts to common quantities. */
export function QuantityCard({ servingForm, density }: QuantityCardProps): ReactNode {
  const { form, portion, typedQuantity, serving, setQuantity } = servingForm;
  const formatter = useFormatter();
  const { unit } = useProfile();
  const minWidth =
    MIN_TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.heading);
  const { range, presets } = getQuantityScale(portion);
  return (
    <Controller
      control={form.control}
      name="quantity"
      render={({ field, fieldState }) => (
        <Card style={styles.card}>
          <View style={styles.row}>
            <View accessible aria-live="polite" style={[styles.texts, { minWidth }]}>
              <Text variant="heading">
                {serving ? formatServing(serving, formatter) : 'How much?'}
              </Text>
              {/* Repeats the kcal, because the keyboard scrolls the nutrient card out of view. */}
              <Text variant="caption" color="onSurfaceVariant">
                {serving
                  ? formatServingDetail(density, serving, unit, formatter)
                  : 'Type an amount'}
              </Text>
            </View>
            <QuantityStepper
              inputRef={field.ref}
              text={field.value}
              errorMessage={fieldState.error?.message}
              canDecrease={typedQuantity > range.min}
              canIncrease={typedQuantity < range.max}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onStep={(direction) =>
                setQuantity(stepQuantity({ portion, quantity: typedQuantity }, direction))
              }
            />
          </View>
          <FieldError message={fieldState.error?.message} />
          <ChipGroup
            accessibilityLabel="Common quantities"
            fill="surfaceVariant"
            options={presets.map((value) => ({ value, label: formatQuantity(value, formatter) }))}
            value={typedQuantity}
            onChange={setQuantity}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  // The text takes the spare width of a shared line, so the stepper grows only on its own line.
  texts: { flexGrow: 100, flexBasis: 0, paddingTop: 1 },
});
