import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { VALUE_ANIMATION_MS } from '../theme/metrics';

/** Returns a shared value that starts at `target` and animates to each new `target`. */
export function useAnimatedTarget(target: number): SharedValue<number> {
  const sharedValue = useSharedValue(target);
  useEffect(() => {
    sharedValue.set(withTiming(target, { duration: VALUE_ANIMATION_MS }));
  }, [sharedValue, target]);
  return sharedValue;
}
