import { FadeIn, LinearTransition } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../theme/metrics';

/** The props of a row in an `AnimatedHeightCard`: it fades in, and slides when its siblings change. */
export const ROW_TRANSITIONS = {
  entering: FadeIn.duration(TRANSITION_MS),
  layout: LinearTransition.duration(TRANSITION_MS),
};
