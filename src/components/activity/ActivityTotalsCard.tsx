import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculatePace, formatDuration, formatPace } from '../../domain/tracking/pace';
import { extendRoute } from '../../domain/tracking/route';
import { convertFromMetric } from '../../domain/units/units';
import type { ActivityDetails } from '../../hooks/activities';
import { useDisplayUnits } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { RADII, SPACING } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { RouteMap } from './RouteMap';

export function ActivityTotalsCard({ activity, points }: ActivityDetails): ReactNode {
  const { date, startedAt, distanceM, movingSec, kcal, steps } = activity;
  const { formatNumber, formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const unit = useDisplayUnits().distance;
  const route = extendRoute(null, points);
  return (
    <Card variant="list" style={styles.card}>
      {route && (
        <View style={styles.map}>
          <RouteMap route={route} />
        </View>
      )}
      <View style={styles.totals}>
        <View style={styles.distanceRow}>
          <View>
            <Text variant="caption" color="onSurfaceVariant">
              {formatRelativeDate(date, today)} at {formatTime(startedAt)}
            </Text>
            <Figure
              variant="display"
              value={formatNumber(convertFromMetric(distanceM, unit), unit.decimalCount)}
              unit={unit.symbol}
            />
          </View>
          {steps !== null && <Badge icon="footsteps" label={`${formatNumber(steps)} steps`} />}
        </View>
        <StatRow>
          <Stat label="Moving time" value={formatDuration(movingSec)} />
          <Stat
            label="Pace"
            value={formatPace(calculatePace(activity), unit)}
            unit={`/${unit.symbol}`}
          />
          <Stat label="Burned" value={formatNumber(kcal)} unit="kcal" />
        </StatRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.mainCard },
  map: { aspectRatio: 1.4 },
  totals: { gap: 12, padding: SPACING.card },
  distanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
