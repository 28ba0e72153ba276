import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  color: ColorName;
}

/** Decorative: the text beside it states the same values. */
export function ProgressBar({ fraction, color }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const animatedFraction = useAnimatedTarget(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
