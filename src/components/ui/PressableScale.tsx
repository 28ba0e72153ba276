import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_ANIMATION = { duration: 90 };
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.2;
const DISABLED_OPACITY = 0.4;

/** When it returns a promise, further presses are ignored until the promise settles. */
export type PressHandler = () => unknown;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'children'
> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control: press feedback and protection against double submission. */
export function PressableScale(props: PressableScaleProps): ReactNode {
  const { onPress, style, role = 'button', ...pressableProps } = props;
  const handlePress = useExclusiveHandler(onPress);
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_ANIMATION))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_ANIMATION))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
