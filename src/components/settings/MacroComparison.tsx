import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateBalancingCarbG,
  calculateMacroEnergy,
  calculateMacroSurplusKcal,
  KCAL_TARGET_RANGE,
  type MacroValues,
} from '../../domain/nutrition/manualTargets';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { isInRange } from '../../domain/numbers/arithmetic';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export type TargetChangeHandler = (name: keyof Nutrients, value: number) => void;

interface MacroComparisonProps {
  macroGrams: MacroValues;
  targetKcal: number;
  onChangeTarget: TargetChangeHandler;
}

/** Compares the energy of the macros with the calorie target, and offers to make them equal. */
export function MacroComparison(props: MacroComparisonProps): ReactNode {
  const { macroGrams, targetKcal, onChangeTarget } = props;
  const { formatNumber } = useFormatter();
  const { totalKcal } = calculateMacroEnergy(macroGrams);
  const surplusKcal = calculateMacroSurplusKcal(totalKcal, targetKcal);
  if (surplusKcal === 0) {
    return <Banner tone="success" icon="checkmark-circle" title="Matches your calorie target" />;
  }

  const balancingCarbG = calculateBalancingCarbG(macroGrams.carbG, surplusKcal);
  const comparison = surplusKcal > 0 ? 'above' : 'below';
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="information-circle"
        title={`${formatNumber(Math.abs(surplusKcal))} kcal ${comparison} your calorie target`}
      />
      {balancingCarbG !== null && (
        <Button
          label={`Set carbs to ${formatNumber(balancingCarbG)} g`}
          variant="tonal"
          size="small"
          onPress={() => onChangeTarget('carbG', balancingCarbG)}
        />
      )}
      {isInRange(totalKcal, KCAL_TARGET_RANGE) && (
        <Button
          label={`Set calories to ${formatNumber(totalKcal)}`}
          variant="tonal"
          size="small"
          onPress={() => onChangeTarget('kcal', totalKcal)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
