import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** Searches that finish within this delay show no change. */
const DIMMING_DELAY_MS = 250;
const DIMMED_OPACITY = 0.4;

interface OutdatedContentProps {
  isOutdated: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the results of the previous query visible, but untouchable, until the next ones arrive. */
export function OutdatedContent({ isOutdated, style, children }: OutdatedContentProps): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reduced motion would skip the delay, and the content would flash on every keystroke.
    const dimming = withDelay(DIMMING_DELAY_MS, withTiming(DIMMED_OPACITY), ReduceMotion.Never);
    opacity.set(isOutdated ? dimming : 1);
  }, [isOutdated, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[style, { pointerEvents: isOutdated ? 'none' : 'auto' }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
