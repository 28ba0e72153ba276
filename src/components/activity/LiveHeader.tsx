import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../../navigation/stack';
import { TONES } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { LiveRecording } from '../../usecases/tracking/readLiveRecording';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { getRecordingStatus } from './recordingStatus';

/** Floats over the top of the live map. */
export function LiveHeader({ live }: { live: LiveRecording }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { label, icon, tone } = getRecordingStatus(live);
  return (
    <View style={[styles.header, { top: insets.top + 6 }]}>
      <View style={styles.floating}>
        <IconButton
          icon="chevron-down"
          accessibilityLabel="Minimise"
          onPress={() => navigation.goBack()}
        />
      </View>
      <View accessible role="status" aria-live="polite" style={[styles.floating, styles.status]}>
        <Icon name={icon} size={16} color={TONES[tone].foreground} />
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  floating: {
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  label: { flexShrink: 1 },
}));
