import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { calculateMacroEnergy, type MacroValues } from '../../domain/nutrition/manualTargets';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS } from '../nutrition/macros';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stat, StatRow } from '../ui/Stat';
import { MacroComparison, type TargetChangeHandler } from './MacroComparison';

interface MacroEnergyCardProps {
  macroGrams: MacroValues;
  /** Undefined while the calorie field is invalid. */
  targetKcal: number | undefined;
  onChangeTarget: TargetChangeHandler;
}

/** Shows the energy of the typed macros, and how it compares with the typed calorie target. */
export function MacroEnergyCard(props: MacroEnergyCardProps): ReactNode {
  const { macroGrams, targetKcal, onChangeTarget } = props;
  const { formatNumber } = useFormatter();
  const { totalKcal, kcalByMacro } = calculateMacroEnergy(macroGrams);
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
      {targetKcal !== undefined && (
        <MacroComparison
          macroGrams={macroGrams}
          targetKcal={targetKcal}
          onChangeTarget={onChangeTarget}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginTop: 6 },
  macro: { flex: 1, gap: 6 },
});
