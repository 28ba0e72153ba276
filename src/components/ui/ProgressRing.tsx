import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { PROJECTED_OPACITY } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TRACK_DOT_COUNT = 20;

interface ProgressRingProps {
  /** In [0, 1]. */
  fraction: number;
  /** In [0, 1]. Drawn as a tint behind `fraction`. */
  projectedFraction?: number;
  size: number;
  strokeWidth: number;
  hasDottedTrack?: boolean;
  children?: ReactNode;
}

interface ArcProps extends CircleProps {
  fraction: number;
  circumference: number;
}

function Arc({ fraction, circumference, ...circleProps }: ArcProps): ReactNode {
  const animatedFraction = useAnimatedTarget(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // A round cap draws a dot even for an arc of zero length.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedCircle
      {...circleProps}
      stroke={useColors().calories}
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

/** A calorie ring that fills clockwise from the top, around `children`. */
export function ProgressRing(props: ProgressRingProps): ReactNode {
  const { fraction, projectedFraction, size, strokeWidth, hasDottedTrack, children } = props;
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeLinecap: 'round',
    strokeWidth,
  } as const;
  const arcProps = { ...circleProps, circumference };
  const trackProps = hasDottedTrack
    ? {
        stroke: colors.outline,
        strokeWidth: strokeWidth * 0.6,
        strokeDasharray: [0.5, circumference / TRACK_DOT_COUNT - 0.5],
      }
    : { stroke: colors.surfaceVariant };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.graphic}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} {...trackProps} />
          {projectedFraction !== undefined && (
            <Arc {...arcProps} fraction={projectedFraction} opacity={PROJECTED_OPACITY} />
          )}
          <Arc {...arcProps} fraction={fraction} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
