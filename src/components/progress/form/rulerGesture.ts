import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { NumberRange } from '../../../domain/numbers/arithmetic';
import { STEP_WIDTH } from './rulerScale';

const ACTIVATION_DISTANCE = 4;
/** A slower release stops at the nearest tick, so that fine adjustments do not overshoot. */
const MIN_FLING_VELOCITY = 350;
/** A touch that has rested longer still reports the velocity of its last movement. */
const MAX_FLING_IDLE_MS = 100;
const FLING_DURATION_MS = 750;
const SNAP_DURATION_MS = 120;
/** A cubic ease-out starts at 3 times its mean velocity, which then equals that of the release. */
const FLING_PROJECTION_SECONDS = FLING_DURATION_MS / 1000 / 3;

/** Drags and flings `position` within `stepRange`, and always leaves it on a whole step. */
export function createRulerGesture(
  position: SharedValue<number>,
  lastMoveTime: SharedValue<number>,
  stepRange: NumberRange,
): PanGesture {
  function clampPosition(step: number): number {
    'worklet';
    return Math.min(stepRange.max, Math.max(stepRange.min, step));
  }

  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => cancelAnimation(position))
    .onChange(({ changeX }) => {
      if (changeX !== 0) lastMoveTime.set(performance.now());
      position.set(clampPosition(position.get() - changeX / STEP_WIDTH));
    })
    .onFinalize(({ velocityX }, wasActive) => {
      const isMoving = wasActive && performance.now() - lastMoveTime.get() <= MAX_FLING_IDLE_MS;
      const isFling = isMoving && Math.abs(velocityX) >= MIN_FLING_VELOCITY;
      const flingStepCount = isFling ? (velocityX * FLING_PROJECTION_SECONDS) / STEP_WIDTH : 0;
      position.set(
        withTiming(clampPosition(Math.round(position.get() - flingStepCount)), {
          duration: isFling ? FLING_DURATION_MS : SNAP_DURATION_MS,
          easing: Easing.out(Easing.cubic),
          // Like scrolling, this continues the user's own movement. A jump would be disorienting.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    });
}
