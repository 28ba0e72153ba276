import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { TONES, type ColorName } from '../../theme/colors';
import { TRANSITION_MS } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { IconTile } from '../ui/Tile';

const SIZE = { width: 240, height: 88 };
const CONFETTI_PATHS: [ColorName, string][] = [
  ['weightTrend', 'M58 14l7 7M186 62l9 3M14 52h0.1M204 12h0.1'],
  ['calories', 'M170 22l6-8M36 68l8-4M80 6h0.1M228 46h0.1'],
  ['success', 'M24 26l9 3M206 34l8-4M70 74h0.1M168 78h0.1'],
  ['carbs', 'M58 47l9-1M212 72l6 6M42 8h0.1M176 43h0.1'],
];

/** A trophy among confetti. */
export function GoalIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Animated.View aria-hidden entering={ZoomIn.delay(TRANSITION_MS)} style={styles.illustration}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        {CONFETTI_PATHS.map(([color, path]) => (
          <Path key={color} d={path} stroke={colors[color]} strokeWidth={5} strokeLinecap="round" />
        ))}
      </Svg>
      <IconTile icon="trophy" size={68} {...TONES.success} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  illustration: { ...SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
