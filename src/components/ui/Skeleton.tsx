import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

/** Reads that finish within this delay show no skeleton. */
const APPEARANCE_DELAY_MS = 200;

/** Reserves the space of a card that is loading. */
export function Skeleton({ height }: { height: number }): ReactNode {
  const backgroundColor = useColors().surfaceVariant;
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1))), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ height, backgroundColor, borderRadius: RADII.card }, animatedStyle]}
    />
  );
}
