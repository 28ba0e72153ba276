import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryStatus } from '../../domain/diary/diaryEntry';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { calculateRemainingKcal, type DaySummary } from '../../domain/nutrition/daySummary';
import { describeMacroBalance } from '../../domain/nutrition/macroBalance';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { MACROS, type Macro } from '../nutrition/macros';
import { CalorieRing } from '../today/CalorieRing';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';

const BALANCE_SUFFIXES: Record<EntryStatus, string> = {
  eaten: 'after this',
  planned: 'after plan',
};

interface MacroPreviewProps {
  macro: Macro;
  grams: number;
  projectedDay: DaySummary;
}

function MacroPreview({ macro, grams, projectedDay }: MacroPreviewProps): ReactNode {
  const formatter = useFormatter();
  const { statusText, isGoalReached } = describeMacroBalance(projectedDay, macro.key, formatter);
  const fraction = calculateFraction(
    projectedDay.eaten[macro.key],
    projectedDay.targets[macro.key],
  );
  const gramsText = formatter.formatNumber(grams, grams < 100 ? 1 : 0);
  return (
    <View style={styles.macro}>
      <Stat label={macro.label} value={gramsText} unit="g" isTabular />
      <ProgressBar fraction={fraction} color={macro.color} />
      <Text variant="footnote" color={isGoalReached ? 'success' : 'onSurfaceVariant'}>
        {statusText}
      </Text>
    </View>
  );
}

interface NutrientPreviewCardProps {
  draft: Nutrients & { status: EntryStatus };
  /** The result of `projectDaySummary` for `draft`. */
  projectedDay: DaySummary;
}

/** The figures are those of `draft`. The ring, bars and captions show its day once it is saved. */
export function NutrientPreviewCard({ draft, projectedDay }: NutrientPreviewCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  const remainingKcal = calculateRemainingKcal(projectedDay);
  const isOverBudget = remainingKcal < 0;
  const balanceText = [
    formatNumber(Math.abs(remainingKcal)),
    isOverBudget ? 'kcal over' : 'kcal left',
    BALANCE_SUFFIXES[draft.status],
  ].join(' ');
  return (
    <Card variant="main" style={styles.card}>
      <View style={styles.calories}>
        <View
          accessible
          role="group"
          aria-label={`${formatNumber(draft.kcal)} kcal, ${balanceText}`}
          style={styles.figure}
        >
          <AnimatedFigure variant="display" value={draft.kcal} unit="kcal" />
          <Text variant="caption" color={isOverBudget ? 'warning' : 'onSurfaceVariant'}>
            {balanceText}
          </Text>
        </View>
        <View aria-hidden>
          <CalorieRing summary={projectedDay} size={66} />
        </View>
      </View>
      <StatRow>
        {MACROS.map((macro) => (
          <MacroPreview
            key={macro.key}
            macro={macro}
            grams={draft[macro.key]}
            projectedDay={projectedDay}
          />
        ))}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  calories: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { flex: 1 },
  macro: { flex: 1, alignSelf: 'flex-start', gap: 4 },
});
