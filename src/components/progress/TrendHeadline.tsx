import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fromDayIndex } from '../../domain/dates/localDate';
import type { TrendDay } from '../../domain/weight/movingAverage';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

interface TrendHeadlineProps {
  label: string;
  valueKg: number;
  caption: string;
  /** The day under the touch on the chart. It replaces the other props. */
  selectedDay: TrendDay | null;
  badge?: ReactNode;
}

function SelectedDayCaption({ day }: { day: TrendDay }): ReactNode {
  const { formatWeight } = useWeightFormatter();
  const dateText = useFormatter().formatRelativeDate(fromDayIndex(day.dayIndex), useToday());
  const weightText =
    day.weightKg === null ? 'no weigh-in' : `weighed ${formatWeight(day.weightKg)}`;
  return <Text variant="captionStrong" isTabular>{`${dateText} · ${weightText}`}</Text>;
}

/** The 7-day average above a `WeightChart`. */
export function TrendHeadline(props: TrendHeadlineProps): ReactNode {
  const { label, valueKg, caption, selectedDay, badge } = props;
  const { unit, formatWeightValue } = useWeightFormatter();
  return (
    <View>
      <View style={styles.row}>
        <Stat
          label={selectedDay ? '7-day average' : label}
          variant="display"
          value={formatWeightValue(selectedDay?.averageKg ?? valueKg)}
          unit={unit.symbol}
          isTabular
        />
        {/* The hidden badge keeps its space, so that the chart does not move under the touch. */}
        <View style={[styles.badge, selectedDay && styles.hidden]}>{badge}</View>
      </View>
      {selectedDay ? (
        <SelectedDayCaption day={selectedDay} />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  badge: { maxWidth: '100%', marginVertical: 4 },
  hidden: { opacity: 0 },
});
