import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MINUTES_PER_DAY,
  toMinuteOfDay,
  toReferenceTime,
  type ClockTime,
} from '../../domain/reminders/clockTime';
import { useFormatter } from '../../hooks/useFormatter';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../ui/Text';

const AXIS_LABELS = ['Midnight', 'Noon', 'Midnight'];
const TICK_WIDTH = 3;

interface ReminderTimelineProps {
  times: readonly ClockTime[];
  isActive: boolean;
}

/** A 24-hour axis with one tick for each reminder. */
export function ReminderTimeline({ times, isActive }: ReminderTimelineProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const spokenTimes = times.map((time) => formatTime(toReferenceTime(time)));
  return (
    <View accessible role="img" aria-label={`Reminder times: ${spokenTimes.join(', ')}`}>
      <View style={[styles.track, isActive && styles.activeTrack]}>
        <View style={styles.ticks}>
          {times.map((time) => (
            <View
              key={time}
              style={[
                styles.tick,
                isActive && styles.activeTick,
                { left: `${(100 * toMinuteOfDay(time)) / MINUTES_PER_DAY}%` },
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.axis}>
        {AXIS_LABELS.map((label, index) => (
          <Text key={index} variant="footnote" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 12, borderRadius: RADII.tile, backgroundColor: colors.surfaceVariant },
  activeTrack: { backgroundColor: colors.waterContainer },
  ticks: { height: 22 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: '100%',
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: TICK_WIDTH / 2,
    backgroundColor: colors.outline,
  },
  activeTick: { backgroundColor: colors.water },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 6 },
}));
