import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../../theme/useTheme';
import { AxisLabel } from '../chart/AxisLabel';
import { STEP_WIDTH, STEPS_PER_UNIT } from './rulerScale';

const TICKS_HEIGHT = 52;
const CENTER_X = (STEPS_PER_UNIT / 2 + 1) * STEP_WIDTH;

function createTicksPath(stepOffsets: readonly number[], length: number): string {
  return stepOffsets.map((offset) => `M${CENTER_X + offset * STEP_WIDTH} 1v${length}`).join('');
}

const MINOR_TICKS_PATH = createTicksPath([-4, -3, -2, -1, 1, 2, 3, 4], 20);
const MAJOR_TICKS_PATH = createTicksPath([0], 44) + createTicksPath([5], 31);

interface RulerSegmentProps {
  wholeValue: number;
  /** The step at the center of the ruler. */
  position: SharedValue<number>;
}

/** The label of `wholeValue` and the 10 ticks around it. */
export function RulerSegment({ wholeValue, position }: RulerSegmentProps): ReactNode {
  const colors = useColors();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (wholeValue * STEPS_PER_UNIT - position.get()) * STEP_WIDTH }],
  }));
  return (
    <Animated.View style={[styles.segment, offsetStyle]}>
      <Svg width={2 * CENTER_X} height={TICKS_HEIGHT}>
        <G strokeWidth={2} strokeLinecap="round">
          <Path d={MINOR_TICKS_PATH} stroke={colors.outline} />
          <Path d={MAJOR_TICKS_PATH} stroke={colors.onSurfaceVariant} />
        </G>
      </Svg>
      <AxisLabel variant="bodyStrong" align="center">
        {wholeValue}
      </AxisLabel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  segment: { position: 'absolute', top: 12, left: '50%', marginLeft: -CENTER_X, gap: 6 },
});
