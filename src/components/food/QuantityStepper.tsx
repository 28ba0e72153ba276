import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '../../theme/typography';
import { createThemedStyles, useColors } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

/** The narrowest field holds five characters at this scale. */
const MAX_INPUT_FONT_SCALE = 1.3;
const INPUT_WIDTH = 72;
const CONTROL_GAP = 6;

interface QuantityStepperProps {
  text: string;
  errorMessage: string | undefined;
  canDecrease: boolean;
  canIncrease: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  onBlur: () => void;
  inputRef: Ref<TextInput>;
}

/** A typed quantity between a minus and a plus button. */
export function QuantityStepper(props: QuantityStepperProps): ReactNode {
  const { text, errorMessage, canDecrease, canIncrease, onChangeText, onStep, onBlur, inputRef } =
    props;
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const [isFocused, setIsFocused] = useState(false);

  function handleStep(direction: 1 | -1): void {
    haptics.playEffect('selection');
    onStep(direction);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tonal"
        accessibilityLabel="Decrease quantity"
        isDisabled={!canDecrease}
        onPress={() => handleStep(-1)}
      />
      <TextInput
        ref={inputRef}
        aria-label="Quantity"
        accessibilityHint={errorMessage}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={7}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        cursorColor={colors.primary}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      />
      <IconButton
        icon="add"
        variant="tonal"
        accessibilityLabel="Increase quantity"
        isDisabled={!canIncrease}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexGrow: 1,
    // Without a `flexBasis`, Yoga gives a row with a growing child the full width.
    flexBasis: INPUT_WIDTH + 2 * (MIN_TOUCH_SIZE + CONTROL_GAP),
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTROL_GAP,
  },
  input: {
    flexGrow: 1,
    width: INPUT_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_STYLES.heading.fontSize,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
