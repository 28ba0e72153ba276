import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFraction, isInRange } from '../../domain/numbers/arithmetic';
import {
  calculateMacroEnergy,
  calculateMacroSurplusKcal,
  KCAL_TARGET_RANGE,
  type MacroValues,
} from '../../domain/nutrition/manualTargets';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS } from '../nutrition/macros';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stat, StatRow } from '../ui/Stat';

interface MacroEnergyCardProps {
  macroGrams: MacroValues;
  /** Undefined while the calorie field is invalid. */
  targetKcal: number | undefined;
  onChangeTargetKcal: (kcal: number) => void;
}

/** Shows the energy of the typed macros, and how it compares with the typed calorie target. */
export function MacroEnergyCard(props: MacroEnergyCardProps): ReactNode {
  const { macroGrams, targetKcal, onChangeTargetKcal } = props;
  const { formatNumber } = useFormatter();
  const { totalKcal, kcalByMacro } = calculateMacroEnergy(macroGrams);
  const surplusKcal =
    targetKcal === undefined ? null : calculateMacroSurplusKcal(totalKcal, targetKcal);
  return (
    <Card variant="main" style={styles.card}>
      <Stat
        label="Your macros add up to"
        variant="title"
        value={formatNumber(totalKcal)}
        unit="kcal"
      />
      <StatRow>
        {MACROS.map(({ key, label, color }) => {
          const fraction = calculateFraction(kcalByMacro[key], totalKcal);
          return (
            <View key={key} style={styles.macro}>
              <Stat label={label} value={formatNumber(fraction * 100)} unit="%" />
              <ProgressBar fraction={fraction} color={color} />
            </View>
          );
        })}
      </StatRow>
      {surplusKcal === 0 && (
        <Banner tone="success" icon="checkmark-circle" title="Matches your calorie target" />
      )}
      {surplusKcal !== null && surplusKcal !== 0 && (
        <Banner
          tone="warning"
          icon="information-circle"
          title={`${formatNumber(Math.abs(surplusKcal))} kcal ${surplusKcal > 0 ? 'above' : 'below'} your calorie target`}
        />
      )}
      {surplusKcal !== 0 && isInRange(totalKcal, KCAL_TARGET_RANGE) && (
        <Button
          label={`Set calories to ${formatNumber(totalKcal)}`}
          variant="tonal"
          size="small"
          onPress={() => onChangeTargetKcal(totalKcal)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginTop: 6 },
  macro: { flex: 1, gap: 6 },
});
