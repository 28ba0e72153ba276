import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateRemainingKcal, type DaySummary } from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useWidthClass } from '../../hooks/useWidthClass';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CalorieBreakdown } from './CalorieBreakdown';
import { CalorieRing } from './CalorieRing';

const RING_SIZE = 116;
const COMPACT_RING_SIZE = 84;

export function CalorieCard({ summary }: { summary: DaySummary }): ReactNode {
  const { formatNumber } = useFormatter();
  const isCompact = useWidthClass() !== 'regular';
  const remainingKcal = calculateRemainingKcal(summary);
  const isOverBudget = remainingKcal < 0;
  const displayedKcal = Math.abs(remainingKcal);
  const caption = isOverBudget ? 'kcal over' : 'kcal left';
  const plannedKcal = summary.planned.kcal;
  return (
    <Card variant="main" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <View accessible role="group" aria-label={`${formatNumber(displayedKcal)} ${caption}`}>
            <AnimatedFigure variant="display" value={displayedKcal} />
            <View style={styles.captions}>
              <Text color={isOverBudget ? 'warning' : 'onSurfaceVariant'}>{caption}</Text>
              {plannedKcal > 0 && (
                <Text variant="caption" color="onSurfaceVariant">
                  ({formatNumber(plannedKcal)} planned)
                </Text>
              )}
            </View>
          </View>
          {!isCompact && <CalorieBreakdown summary={summary} />}
        </View>
        <CalorieRing summary={summary} size={isCompact ? COMPACT_RING_SIZE : RING_SIZE} />
      </View>
      {isCompact && <CalorieBreakdown summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  figures: { flex: 1, gap: 10 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
    marginTop: -4,
  },
});
