import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { ChartBar } from './ChartBar';

const MAX_BAR_HEIGHT = 88;
const BAR_RADIUS = 10;
const MUTED_OPACITY = 0.32;
/** Seven columns leave no room for larger labels; the spoken summary has the same values. */
const MAX_LABEL_SCALE = 1.2;

export interface DayBar {
  date: LocalDate;
  value: number;
  /** Drawn above the bar: about 4 characters. */
  label: string;
  spokenValue: string;
  isHighlighted?: boolean;
}

interface DayBarChartProps {
  /** Starts the spoken summary. */
  title: string;
  color: ColorName;
  bars: readonly DayBar[];
  /** Drawn as a track behind each bar, which the bar fills at this value. */
  goalValue?: number;
}

function BarLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="footnote"
      color="onSurfaceVariant"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {text}
    </Text>
  );
}

/** One labelled bar for each day of a week, scaled to the largest value or `goalValue`. */
export function DayBarChart({ title, color, bars, goalValue = 0 }: DayBarChartProps): ReactNode {
  const { formatDate } = useFormatter();
  const colors = useColors();
  const maxValue = Math.max(goalValue, ...bars.map((bar) => bar.value));
  const trackStyle = {
    minHeight: MAX_BAR_HEIGHT * calculateFraction(goalValue, maxValue),
    backgroundColor: colors.surfaceVariant,
  };
  const spokenDays = bars.map((bar) => `${formatDate(bar.date, 'weekday')} ${bar.spokenValue}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${title} by day: ${spokenDays.join('; ')}`}
      style={styles.chart}
    >
      {bars.map(({ date, value, label, isHighlighted }) => (
        <View key={date} style={styles.column}>
          <BarLabel text={label} />
          <View style={[styles.track, goalValue > 0 && trackStyle]}>
            <ChartBar
              height={MAX_BAR_HEIGHT * calculateFraction(value, maxValue)}
              color={value > 0 ? color : 'onSurfaceVariant'}
              opacity={isHighlighted ? 1 : MUTED_OPACITY}
              borderRadius={BAR_RADIUS}
            />
          </View>
          <BarLabel text={formatDate(date, 'weekday')} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -4 },
  column: { flex: 1, gap: 5 },
  track: {
    justifyContent: 'flex-end',
    marginHorizontal: 4,
    borderRadius: BAR_RADIUS,
    overflow: 'hidden',
  },
});
