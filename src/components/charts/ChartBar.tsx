import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

/** Keeps the baseline visible on a day without a value. */
const MIN_BAR_HEIGHT = 4;

interface ChartBarProps {
  height: number;
  color: ColorName;
  borderRadius: number;
  opacity?: number;
}

/** A bar that fills its parent's width and animates to each new `height`. */
export function ChartBar({ height, color, borderRadius, opacity = 1 }: ChartBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  const animatedHeight = useAnimatedTarget(Math.max(MIN_BAR_HEIGHT, height));
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  return <Animated.View style={[{ backgroundColor, borderRadius, opacity }, heightStyle]} />;
}
