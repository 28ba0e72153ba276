import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  macroTargetsFormSchema,
  manualTargetsFormSchema,
  type ManualTargetsFields,
} from '../../domain/nutrition/manualTargets';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { MACROS } from '../nutrition/macros';
import { NumberField } from '../ui/FormField';
import { Footnote } from './Footnote';
import type { TargetChangeHandler } from './MacroComparison';
import { MacroEnergyCard } from './MacroEnergyCard';

interface ManualTargetsProps {
  control: Control<ManualTargetsFields, unknown, Nutrients>;
  onChangeTarget: TargetChangeHandler;
}

export function ManualTargets({ control, onChangeTarget }: ManualTargetsProps): ReactNode {
  const fields = useWatch({ control });
  const macroGrams = macroTargetsFormSchema.safeParse(fields).data;
  return (
    <>
      <NumberField
        control={control}
        name="kcal"
        label="Calories"
        unit="kcal"
        size="large"
        inputMode="numeric"
      />
      <View style={styles.row}>
        {MACROS.map(({ key, label }) => (
          <NumberField
            key={key}
            control={control}
            name={key}
            label={label}
            unit="g"
            inputMode="numeric"
            style={styles.column}
          />
        ))}
      </View>
      {macroGrams && (
        <MacroEnergyCard
          macroGrams={macroGrams}
          targetKcal={manualTargetsFormSchema.shape.kcal.safeParse(fields.kcal).data}
          onChangeTarget={onChangeTarget}
        />
      )}
      <Footnote>
        These apply from today and stay the same as your weight changes. Earlier days keep the
        targets they had.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
