import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDayProgress, type DaySummary } from '../../domain/nutrition/daySummary';
import { describeMacroBalance } from '../../domain/nutrition/macroBalance';
import { useFormatter } from '../../hooks/useFormatter';
import { useWidthClass } from '../../hooks/useWidthClass';
import { SPACING } from '../../theme/metrics';
import { MACROS, type Macro } from '../nutrition/macros';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A larger label is wider than its card. */
const MAX_LABEL_FONT_SCALE = 1.8;

function MacroCard({ macro, summary }: { macro: Macro; summary: DaySummary }): ReactNode {
  const formatter = useFormatter();
  const widthClass = useWidthClass();
  const eatenG = summary.eaten[macro.key];
  const targetText = `${formatter.formatNumber(summary.targets[macro.key])} g`;
  const { statusText, isGoalReached } = describeMacroBalance(summary, macro.key, formatter);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${macro.label}: ${formatter.formatNumber(eatenG)} of ${targetText}, ${statusText}`}
      style={[styles.card, widthClass === 'compact' && styles.compactCard]}
    >
      <View style={styles.heading}>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {macro.label}
        </Text>
        <View style={widthClass !== 'narrow' && styles.inlineAmounts}>
          <AnimatedFigure value={eatenG} />
          <Text variant="caption" color="onSurfaceVariant">
            /{targetText}
          </Text>
        </View>
      </View>
      <ProgressBar {...calculateDayProgress(summary, macro.key)} color={macro.color} />
      <Text variant="footnote" color={isGoalReached ? 'success' : 'onSurfaceVariant'}>
        {statusText}
      </Text>
    </Card>
  );
}

export function MacroCards({ summary }: { summary: DaySummary }): ReactNode {
  return (
    <View style={styles.row}>
      {MACROS.map((macro) => (
        <MacroCard key={macro.key} macro={macro} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.cardGap },
  card: { flex: 1, gap: 6, padding: 13 },
  compactCard: { paddingHorizontal: 10 },
  heading: { flexGrow: 1 },
  inlineAmounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
