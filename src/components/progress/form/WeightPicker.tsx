import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
} from '../../../domain/units/units';
import { createWeightFieldSchema, WEIGHT_KG_RANGE } from '../../../domain/weight/weightEntry';
import { useServices } from '../../../hooks/useServices';
import { useWeightFormatter } from '../../../hooks/useWeightFormatter';
import { WeightInput } from './WeightInput';
import { WeightRuler } from './WeightRuler';

interface WeightPickerProps {
  initialKg: number;
  text: string;
  onChangeText: (text: string) => void;
  errorMessage: string | undefined;
}

/** A typed weight and a ruler that follow each other. */
export function WeightPicker(props: WeightPickerProps): ReactNode {
  const { initialKg, text, onChangeText, errorMessage } = props;
  const { haptics } = useServices();
  const { unit, formatWeightValue } = useWeightFormatter();
  // The ruler owns its position on the UI thread, so a typed weight remounts it with a new key.
  const [rulerStart, setRulerStart] = useState({ key: 0, weightKg: initialKg });

  function handleTyping(typedText: string): void {
    onChangeText(typedText);
    const weightKg = createWeightFieldSchema(unit).safeParse(typedText).data;
    if (weightKg !== undefined) setRulerStart(({ key }) => ({ key: key + 1, weightKg }));
  }

  function handleRulerChange(value: number): void {
    Keyboard.dismiss();
    haptics.playEffect('selection');
    onChangeText(formatWeightValue(convertToMetric(value, unit)));
  }

  return (
    <>
      <WeightInput
        text={text}
        unitSymbol={unit.symbol}
        onChangeText={handleTyping}
        errorMessage={errorMessage}
      />
      <WeightRuler
        key={rulerStart.key}
        initialValue={convertFromMetric(rulerStart.weightKg, unit)}
        range={convertRangeFromMetric(WEIGHT_KG_RANGE, unit)}
        unitSymbol={unit.symbol}
        onChange={handleRulerChange}
      />
    </>
  );
}
