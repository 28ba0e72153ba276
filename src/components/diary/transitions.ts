import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../theme/metrics';
import { Card } from '../ui/Card';

export const AnimatedCard = Animated.createAnimatedComponent(Card);

export const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_MS);

/** The props of an `Animated.View` that fades in and out, and slides when its siblings change. */
export const ROW_TRANSITIONS = {
  entering: FadeIn.duration(TRANSITION_MS),
  exiting: FadeOut.duration(TRANSITION_MS),
  layout: LAYOUT_TRANSITION,
};
