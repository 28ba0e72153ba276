import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import type { ColorName } from '../../theme/colors';
import { PROJECTED_OPACITY } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  /** In [0, 1]. Drawn as a tint behind `fraction`. */
  projectedFraction?: number;
  color: ColorName;
}

function BarFill({ fraction, color, opacity }: ProgressBarProps & { opacity: number }): ReactNode {
  const backgroundColor = useColors()[color];
  const animatedFraction = useAnimatedTarget(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <Animated.View style={[styles.bar, styles.fill, { backgroundColor, opacity }, widthStyle]} />
  );
}

/** Decorative: the text beside it states the same values. */
export function ProgressBar({ fraction, projectedFraction, color }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: useColors().surfaceVariant }]}>
      {projectedFraction !== undefined && (
        <BarFill fraction={projectedFraction} color={color} opacity={PROJECTED_OPACITY} />
      )}
      <BarFill fraction={fraction} color={color} opacity={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { position: 'absolute' },
});
