import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampToRange, type NumberRange } from '../../../domain/numbers/arithmetic';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { EdgeFade } from './EdgeFade';
import { createRulerGesture } from './rulerGesture';
import { STEPS_PER_UNIT } from './rulerScale';
import { RulerSegment } from './RulerSegment';

/** Only the segments around the value are mounted; those beyond the screen cover a fast fling. */
const SEGMENT_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WeightRulerProps {
  /** In the display unit, as are `range` and the argument of `onChange`. */
  initialValue: number;
  range: NumberRange;
  unitSymbol: string;
  onChange: (value: number) => void;
}

function convertToStep(value: number): number {
  return Math.round(value * STEPS_PER_UNIT);
}

export function WeightRuler(props: WeightRulerProps): ReactNode {
  const { initialValue, range, unitSymbol, onChange } = props;
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const [value, setValue] = useState(initialValue);
  const position = useSharedValue(convertToStep(initialValue));
  const lastMoveTime = useSharedValue(0);
  const stepRange = { min: convertToStep(range.min), max: convertToStep(range.max) };
  const wholeValues = SEGMENT_OFFSETS.map((offset) => Math.round(value) + offset).filter(
    (wholeValue) => wholeValue >= Math.round(range.min) && wholeValue <= Math.round(range.max),
  );

  function reportStep(step: number): void {
    setValue(step / STEPS_PER_UNIT);
    onChange(step / STEPS_PER_UNIT);
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (step, previousStep) => {
      if (previousStep !== null && step !== previousStep) scheduleOnRN(reportStep, step);
    },
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepChange = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = clampToRange(convertToStep(value) + stepChange, stepRange);
    position.set(step);
    // The screen reader speaks the value at once, before the UI thread can report the new step.
    reportStep(step);
  }

  return (
    <GestureDetector
      gesture={createRulerGesture(position, lastMoveTime, stepRange)}
      touchAction="pan-y"
    >
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Weight ruler"
        // Native accessibility values are integers, so they are steps and the text is the weight.
        aria-valuemin={stepRange.min}
        aria-valuemax={stepRange.max}
        aria-valuenow={convertToStep(value)}
        aria-valuetext={`${formatNumber(value, 1)} ${unitSymbol}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.ruler}
      >
        <View aria-hidden style={styles.graphics}>
          {wholeValues.map((wholeValue) => (
            <RulerSegment key={wholeValue} wholeValue={wholeValue} position={position} />
          ))}
          <EdgeFade />
          <View style={styles.indicator} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ruler: { height: 96, marginHorizontal: -SPACING.screen, overflow: 'hidden' },
  graphics: { flex: 1, pointerEvents: 'none' },
  indicator: {
    alignSelf: 'center',
    width: 4,
    height: 66,
    borderRadius: 2,
    backgroundColor: colors.weightTrend,
  },
}));
