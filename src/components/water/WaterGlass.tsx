import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useColors } from '../../theme/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = 48;
const HEIGHT = 60;
export const GLASS_ASPECT_RATIO = WIDTH / HEIGHT;

const GLASS_PATH = 'M3 0H45Q48 0 47.7 3L43 53Q42.3 60 35 60H13Q5.7 60 5 53L0.3 3Q0 0 3 0Z';
const PLUS_PATH = 'M17 30H31M24 23V37';

/** The water is a trapezoid inside the glass, with rounded bottom corners and a wave on top. */
const WATER = { bottom: 56, inset: 9.2, slope: 0.094, maxDepth: 43, radius: 4.5, waveHeight: 5 };

function createWaterPath(fraction: number): string {
  'worklet';
  const { bottom, inset, slope } = WATER;
  const depth = WATER.maxDepth * fraction;
  const radius = Math.min(WATER.radius, depth);
  const waveHeight = Math.min(WATER.waveHeight, depth / 2);
  const top = bottom - depth;
  const topInset = inset - slope * depth;
  const cornerInset = inset - slope * radius;
  const center = WIDTH / 2;
  return [
    `M${topInset} ${top}`,
    `Q${(topInset + center) / 2} ${top - waveHeight} ${center} ${top}T${WIDTH - topInset} ${top}`,
    `L${WIDTH - cornerInset} ${bottom - radius}`,
    `Q${WIDTH - inset} ${bottom} ${WIDTH - inset - radius} ${bottom}H${inset + radius}`,
    `Q${inset} ${bottom} ${cornerInset} ${bottom - radius}Z`,
  ].join('');
}

interface WaterGlassProps {
  /** In [0, 1]. */
  fraction: number;
  hasPlusSign: boolean;
}

/** Fills its parent, which must have `GLASS_ASPECT_RATIO`. */
export function WaterGlass({ fraction, hasPlusSign }: WaterGlassProps): ReactNode {
  const colors = useColors();
  const animatedFraction = useAnimatedTarget(fraction);
  const waterProps = useAnimatedProps(() => ({ d: createWaterPath(animatedFraction.get()) }));
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d={GLASS_PATH} fill={fraction > 0 ? colors.waterContainer : colors.surfaceVariant} />
      <AnimatedPath animatedProps={waterProps} fill={colors.water} />
      {hasPlusSign && (
        <Path
          d={PLUS_PATH}
          stroke={colors.onSurfaceVariant}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
