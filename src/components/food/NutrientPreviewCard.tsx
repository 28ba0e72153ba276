import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiaryEntry, EntryStatus } from '../../domain/diary/diaryEntry';
import { projectDayTotals } from '../../domain/food/dayProjection';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { calculateBudgetKcal, type DaySummary } from '../../domain/nutrition/daySummary';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS } from '../nutrition/macros';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';

interface NutrientPreviewCardProps {
  nutrients: Nutrients;
  status: EntryStatus;
  summary: DaySummary;
  replacedEntry?: DiaryEntry;
}

/** The figures are those of the entry. The ring and bars show its day once it is saved. */
export function NutrientPreviewCard(props: NutrientPreviewCardProps): ReactNode {
  const { nutrients, status, summary, replacedEntry } = props;
  const { formatNumber } = useFormatter();
  const dayTotals = projectDayTotals(summary, { ...nutrients, status }, replacedEntry);
  const budgetKcal = calculateBudgetKcal(summary);

  function formatBalance(remainingValue: number, unit: string): string {
    const roundedValue = Math.round(remainingValue);
    return `${formatNumber(Math.abs(roundedValue))} ${unit} ${roundedValue < 0 ? 'over' : 'left'}`;
  }

  const balanceSuffix = status === 'planned' ? 'after your plan' : 'after this';
  const balanceText = `${formatBalance(budgetKcal - dayTotals.kcal, 'kcal')} ${balanceSuffix}`;
  return (
    <Card variant="main" style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${formatNumber(nutrients.kcal)} kcal, ${balanceText}`}
        style={styles.calories}
      >
        <View style={styles.figure}>
          <AnimatedFigure variant="display" value={nutrients.kcal} unit="kcal" />
          <Text variant="caption" color="onSurfaceVariant">
            {balanceText}
          </Text>
        </View>
        <ProgressRing
          fraction={calculateFraction(dayTotals.kcal, budgetKcal)}
          size={64}
          strokeWidth={7}
        >
          <Icon name="flame" size={22} />
        </ProgressRing>
      </View>
      <StatRow>
        {MACROS.map(({ key, label, color }) => (
          <View key={key} style={styles.macro}>
            <Stat
              label={label}
              value={formatNumber(nutrients[key], nutrients[key] < 100 ? 1 : 0)}
              unit="g"
              isTabular
            />
            <ProgressBar
              fraction={calculateFraction(dayTotals[key], summary.targets[key])}
              color={color}
            />
            <Text variant="footnote" color="onSurfaceVariant">
              {formatBalance(summary.targets[key] - dayTotals[key], 'g')}
            </Text>
          </View>
        ))}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10, paddingBottom: 14 },
  calories: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { flex: 1 },
  macro: { flex: 1, gap: 4 },
});
