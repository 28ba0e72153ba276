import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import { calculateFraction } from '../../domain/numbers/arithmetic';
import { convertFromMetric } from '../../domain/units/units';
import { sumWaterMl } from '../../domain/water/waterLog';
import { GLASS_ML, isWaterGoalReached } from '../../domain/water/waterProgress';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { useLogGlass, useWaterLogs } from '../../hooks/water';
import { useStackNavigation } from '../../navigation/stack';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryView } from '../ui/QueryView';
import { WaterTile } from './WaterTile';
import { WaterTotal } from './WaterTotal';

/** Below this window width the tile is left out, so that a four-digit total fits on one line. */
const MIN_TILE_WINDOW_WIDTH = 360;
/** Without a `flexBasis`, Yoga gives a row with a growing child the full width. */
const MIN_SUMMARY_WIDTH = 150;

function WaterSummaryCard({ date, totalMl }: { date: LocalDate; totalMl: number }): ReactNode {
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const profile = useProfile();
  const { volume } = useDisplayUnits();
  const { formatTrimmedNumber } = useFormatter();
  const formatVolume = useVolumeFormatter();
  const logGlass = useLogGlass(date);
  const glassMl = GLASS_ML[profile.unit];
  const totalText = formatTrimmedNumber(convertFromMetric(totalMl, volume), volume.decimalCount);

  function openLog(): void {
    if (date < today) navigation.navigate('PastWater', { date });
    else navigation.popTo('Tabs', { screen: 'Water' });
  }

  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={`Water: ${totalText}/${formatVolume(profile.waterGoalMl)}`}
        onPress={openLog}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        {width >= MIN_TILE_WINDOW_WIDTH && (
          <WaterTile icon={isWaterGoalReached(totalMl, profile) ? 'checkmark-circle' : 'water'} />
        )}
        <View style={styles.progress}>
          <WaterTotal totalMl={totalMl} />
          <ProgressBar color="water" fraction={calculateFraction(totalMl, profile.waterGoalMl)} />
        </View>
      </PressableScale>
      {date <= today && (
        <Button
          label={`+${formatVolume(glassMl)}`}
          accessibilityLabel={`+${formatVolume(glassMl)} of water`}
          size="small"
          variant="tonal"
          onPress={logGlass}
          style={styles.button}
        />
      )}
    </Card>
  );
}

export function TodayWaterCard({ date }: { date: LocalDate }): ReactNode {
  const logsQuery = useWaterLogs(date);
  return (
    <QueryView query={logsQuery} skeletonHeight={72}>
      {(logs) => <WaterSummaryCard date={date} totalMl={sumWaterMl(logs)} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 14,
  },
  summary: { flexGrow: 100, flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  progress: { flexGrow: 1, flexShrink: 1, gap: 5 },
  // At large text sizes the button wraps, and fills its own line.
  button: { flexGrow: 10, paddingHorizontal: 10 },
});
