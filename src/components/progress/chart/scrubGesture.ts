import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
const LONG_PRESS_MS = 180;

/**
 * Reports the touch's x coordinate during a horizontal drag or a long press, and null when it ends.
 * A touch that first moves vertically is left to the enclosing scroll view.
 */
export function createScrubGesture(onScrub: (x: number | null) => void): ComposedGesture {
  function createPanGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart((event) => onScrub(event.x))
      .onUpdate((event) => onScrub(event.x))
      .onEnd(() => onScrub(null));
  }

  return Gesture.Race(
    createPanGesture()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    createPanGesture().activateAfterLongPress(LONG_PRESS_MS),
  );
}
