import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormatter } from '../../hooks/useFormatter';
import { VALUE_ANIMATION_MS } from '../../theme/metrics';
import { Figure, type FigureProps } from './Figure';

interface AnimatedFigureProps extends Omit<FigureProps, 'value'> {
  value: number;
  decimalCount?: number;
}

/** Returns a number that eases to each new `target`. With reduced motion it is `target`. */
function useEasedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [easedValue, setEasedValue] = useState(target);
  const latestValueRef = useRef(target);

  useEffect(() => {
    const startValue = latestValueRef.current;
    if (isMotionReduced || startValue === target) return;
    const startTime = performance.now();
    function renderFrame(): void {
      const progress = Math.min(1, (performance.now() - startTime) / VALUE_ANIMATION_MS);
      latestValueRef.current = target + (startValue - target) * (1 - progress) ** 3;
      setEasedValue(latestValueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    }
    let frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, target]);

  return isMotionReduced ? target : easedValue;
}

/** A `Figure` that counts to each new `value`. */
export function AnimatedFigure({ value, decimalCount, ...props }: AnimatedFigureProps): ReactNode {
  const { formatNumber } = useFormatter();
  return <Figure isTabular value={formatNumber(useEasedNumber(value), decimalCount)} {...props} />;
}
