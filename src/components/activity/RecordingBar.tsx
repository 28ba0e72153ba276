import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../domain/tracking/pace';
import { useDisplayUnits } from '../../hooks/profile';
import { useLiveRecording, useMovingSec } from '../../hooks/recording';
import { useOpenActivity } from '../../hooks/trackingNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { LiveRecording } from '../../usecases/tracking/readLiveRecording';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { getRecordingStatus } from './recordingStatus';

function RecordingBarButton({ live }: { live: LiveRecording }): ReactNode {
  const { activityId, type, state, distanceM } = live.recording;
  const styles = useStyles();
  const openActivity = useOpenActivity();
  const distance = useFormatter().formatWithUnit(distanceM, useDisplayUnits().distance);
  const duration = formatDuration(useMovingSec(live.recording));
  const { label, icon } = getRecordingStatus(live);
  return (
    <PressableScale
      accessibilityHint={`Opens your ${type}`}
      onPress={() => openActivity(activityId, state)}
      style={styles.bar}
    >
      <Icon name={icon} size={18} color="onPrimary" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onPrimary">
          {label}
        </Text>
        <Text color="onPrimary" isTabular>
          {duration} · {distance}
        </Text>
      </View>
      <Icon name="chevron-up" size={18} color="onPrimary" />
    </PressableScale>
  );
}

/** Leads from any tab back to the unsaved activity. */
export function RecordingBar(): ReactNode {
  const { data: live } = useLiveRecording();
  return live ? <RecordingBarButton live={live} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.mainCard,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
