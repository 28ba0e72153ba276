import { useEffect, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scaleNutrient } from '../../domain/food/densityFields';
import { baseUnitSchema } from '../../domain/food/food';
import { parseReferenceAmount, type FoodFormValues } from '../../domain/food/foodForm';
import { parseDecimal } from '../../domain/numbers/numberField';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { ChipGroup } from '../ui/ChipGroup';
import { NumberField } from '../ui/FormField';
import { SectionHeader } from '../ui/SectionHeader';
import { NutrientFields } from './NutrientFields';

const UNIT_OPTIONS = baseUnitSchema.options.map((value) => ({ value, label: value }));
/** Both chip groups need a width: without one, Yoga gives each of them a whole line. */
const MIN_BASIS_CHIPS_WIDTH = 170;
const UNIT_CHIPS_WIDTH = 2 * MIN_TOUCH_SIZE + 8;

/** The nutrient values of the enclosing food form, per 100 or per serving. */
export function FoodNutritionFields(): ReactNode {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { control, setValue, trigger } = useFormContext<FoodFormValues>();
  const { isSubmitted, dirtyFields } = useFormState({ control });
  const [baseUnit, basis, servingAmount, { kcal: kcalText, proteinG, carbG, fatG }] = useWatch({
    control,
    name: ['baseUnit', 'basis', 'servingAmount', 'nutrients'],
  });

  // The limits span several fields, but the form revalidates only the field that changed.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, baseUnit, basis, servingAmount, proteinG, carbG, fatG]);

  const kcal = parseDecimal(kcalText);
  const referenceAmount = parseReferenceAmount({ baseUnit, basis, servingAmount });
  const conversionText =
    basis === 'perServing' && kcal !== null && referenceAmount !== null
      ? `${formatNumber(scaleNutrient(kcal, referenceAmount, 100))} kcal per 100 ${baseUnit}`
      : 'As on the label';

  return (
    <>
      <SectionHeader title="Nutrition" detail={conversionText} />
      <View style={styles.options}>
        <View style={[styles.basis, { flexBasis: MIN_BASIS_CHIPS_WIDTH * fontScale }]}>
          <ChipGroup
            accessibilityLabel="Values are"
            options={[
              { value: 'per100', label: `Per 100 ${baseUnit}` },
              { value: 'perServing', label: 'Per serving' },
            ]}
            value={basis}
            onChange={(value) => setValue('basis', value, { shouldDirty: true })}
          />
        </View>
        <View style={styles.unit}>
          <ChipGroup
            accessibilityLabel="Measured in"
            options={UNIT_OPTIONS}
            value={baseUnit}
            onChange={(value) => setValue('baseUnit', value, { shouldDirty: true })}
          />
        </View>
      </View>
      <NutrientFields
        leadingField={
          basis === 'perServing' && (
            <NumberField
              control={control}
              name="servingAmount"
              label="Serving size"
              unit={baseUnit}
              autoFocus={dirtyFields.basis}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 8 },
  basis: { flexGrow: 1, maxWidth: '100%' },
  unit: { width: UNIT_CHIPS_WIDTH },
});
