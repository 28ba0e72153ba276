import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import {
  calculateSplitPace,
  calculateSplits,
  findFastestPace,
  formatPace,
  type Interval,
} from '../../domain/tracking/pace';
import { convertFromMetric } from '../../domain/units/units';
import type { ActivityDetails } from '../../hooks/activities';
import { useDisplayUnits } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const COLUMN_WIDTH = 44;
const SLOWER_BAR_OPACITY = 0.35;

/** One row per kilometer or mile. A bar's length is its split's speed, relative to the fastest. */
export function SplitsCard({ activity, points }: ActivityDetails): ReactNode {
  const styles = useStyles();
  const { formatNumber, formatWithUnit } = useFormatter();
  const unit = useDisplayUnits().distance;
  const { fontScale } = useWindowDimensions();
  const columnStyle = { minWidth: COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.body) };
  const splits = calculateSplits(points, activity.movingSec, unit.metricValue);
  if (splits.length === 0) return null;
  const fastestPace = findFastestPace(splits, unit.metricValue);

  function renderSplit(split: Interval, index: number): ReactNode {
    const pace = calculateSplitPace(split);
    const isPartial = split.distanceM < unit.metricValue;
    const name = isPartial ? `Last ${formatWithUnit(split.distanceM, unit)}` : `Split ${index + 1}`;
    return (
      <View
        key={index}
        accessible
        role="img"
        aria-label={`${name}: ${formatPace(pace, unit)} per ${unit.symbol}`}
        style={styles.row}
      >
        <Text color="onSurfaceVariant" isTabular style={columnStyle}>
          {isPartial
            ? formatNumber(convertFromMetric(split.distanceM, unit), unit.decimalCount)
            : index + 1}
        </Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${100 * calculateFraction(fastestPace, pace)}%` },
              pace !== fastestPace && { opacity: SLOWER_BAR_OPACITY },
            ]}
          />
        </View>
        <Text variant="bodyStrong" align="right" isTabular style={columnStyle}>
          {formatPace(pace, unit)}
        </Text>
      </View>
    );
  }

  return (
    <>
      <SectionHeader title="Splits" detail={`Pace per ${unit.symbol}`} />
      <Card tabIndex={0} style={styles.card}>
        {splits.map(renderSplit)}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { flex: 1 },
  bar: { height: 18, borderRadius: 7, backgroundColor: colors.calories },
}));
