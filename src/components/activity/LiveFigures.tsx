import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateActivityKcal } from '../../domain/tracking/activity';
import { calculatePace, formatDuration, formatPace } from '../../domain/tracking/pace';
import { convertFromMetric } from '../../domain/units/units';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useMovingSec } from '../../hooks/recording';
import { useFormatter } from '../../hooks/useFormatter';
import type { LiveRecording } from '../../usecases/tracking/readLiveRecording';
import { Figure } from '../ui/Figure';
import { Stat, StatRow } from '../ui/Stat';

const STAT_PROPS = { variant: 'title', isCentered: true, isTabular: true } as const;

export function LiveFigures({ live }: { live: LiveRecording }): ReactNode {
  const { recording, currentPace } = live;
  const { formatNumber } = useFormatter();
  const unit = useDisplayUnits().distance;
  const movingSec = useMovingSec(recording);
  const kcal = calculateActivityKcal(recording.type, useProfile().currentWeightKg, movingSec);
  const distance = formatNumber(convertFromMetric(recording.distanceM, unit), unit.decimalCount);
  const isRecording = recording.state === 'recording';
  const averagePace = calculatePace({ distanceM: recording.distanceM, movingSec });
  return (
    <View style={styles.figures}>
      <View
        accessible
        role="group"
        aria-label={`Distance: ${distance} ${unit.symbol}`}
        style={styles.distance}
      >
        <Figure
          variant="readout"
          value={distance}
          unit={unit.symbol}
          color={isRecording ? 'onSurface' : 'onSurfaceVariant'}
          isTabular
        />
      </View>
      <StatRow>
        <Stat label="Time" value={formatDuration(movingSec)} {...STAT_PROPS} />
        <Stat
          label={`${isRecording ? 'Pace' : 'Average'} /${unit.symbol}`}
          value={formatPace(isRecording ? currentPace : averagePace, unit)}
          {...STAT_PROPS}
        />
        <Stat label="kcal" value={formatNumber(kcal)} {...STAT_PROPS} />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 8 },
  distance: { alignItems: 'center' },
});
