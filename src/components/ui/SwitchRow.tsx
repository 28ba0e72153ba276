import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { RADII, SPRING_CONFIG } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row that is one switch, so the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
    </View>
  );
  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => {
        haptics.playEffect('selection');
        return onChange(!value);
      }}
    >
      <ListRow {...rowProps} isAccessible={false} accessory={track} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
