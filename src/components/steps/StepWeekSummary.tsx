import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import { calculateStepAverage } from '../../domain/steps/stepHistory';
import type { StepWeek } from '../../hooks/steps';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { DayBarChart, type DayBar } from '../charts/DayBarChart';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Text } from '../ui/Text';
import { LIVE_STEPS_TITLE } from './useStepRemedy';

interface StepWeekSummaryProps {
  week: StepWeek;
  /** True when today's count covers only the time that the app was open. */
  isLive: boolean;
}

export function StepWeekSummary({ week, isLive }: StepWeekSummaryProps): ReactNode {
  const { formatNumber, formatTrimmedNumber } = useFormatter();
  const average = calculateStepAverage(week.records, useToday());

  function formatCompactCount(steps: number): string {
    if (steps < 1000) return formatNumber(steps);
    return `${formatTrimmedNumber(steps / 1000, steps < 10_000 ? 1 : 0)}k`;
  }

  function createBar(date: LocalDate): DayBar {
    const record = week.records.find((candidate) => candidate.date === date);
    if (record === undefined) return { date, value: 0, label: '–', spokenValue: 'no count' };
    const isPartial = record.source === 'live';
    return {
      date,
      value: record.steps,
      label: formatCompactCount(record.steps) + (isPartial ? '+' : ''),
      spokenValue: `${isPartial ? 'at least ' : ''}${formatNumber(record.steps)}`,
      isHighlighted: date === week.endRecord?.date,
    };
  }

  return (
    <View style={styles.summary}>
      <View>
        {isLive && (
          <Text variant="caption" color="onSurfaceVariant">
            {LIVE_STEPS_TITLE}
          </Text>
        )}
        {week.endRecord ? (
          <AnimatedFigure
            variant="display"
            value={week.endRecord.steps}
            unit={isLive ? undefined : `${pluralize('step', week.endRecord.steps)}\u00A0today`}
          />
        ) : (
          <Text variant="figure">No step count yet</Text>
        )}
        {average && (
          <Text variant="caption" color="onSurfaceVariant">
            {formatNumber(average.stepsPerDay)} a day over{' '}
            {pluralize('full day', average.dayCount, true)}
          </Text>
        )}
      </View>
      {week.records.length > 0 && (
        <DayBarChart title="Steps" color="success" bars={week.dates.map(createBar)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
});
