import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type BlurEvent,
  type FocusEvent,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADII } from '../../theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/typography';
import { createThemedStyles, useColors } from '../../theme/useTheme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown after the text, such as `kg`. */
  unit?: string;
  errorMessage?: string;
  /** `large` is for the single figure that a screen asks for. */
  size?: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error. For a number, set `inputMode` to `decimal` or `numeric`. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, unit, errorMessage, size = 'regular', style, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event: FocusEvent): void {
    // iOS applies selectTextOnFocus only in `focus()`, which autoFocus does not call.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus && inputProps.value) {
      (event.currentTarget as TextInput).setSelection(0, inputProps.value.length);
    }
    setIsFocused(true);
    inputProps.onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    inputProps.onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? unit}
          maxFontSizeMultiplier={MAX_FONT_SCALES[size === 'large' ? 'display' : 'heading']}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, styles[size]]}
        />
        {unit ? (
          <Text
            aria-hidden
            variant={size === 'large' ? 'heading' : 'body'}
            color="onSurfaceVariant"
          >
            {unit}
          </Text>
        ) : null}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 14,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 14,
    paddingVertical: 8,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  regular: {
    minHeight: 50,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
  large: {
    minHeight: 80,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_STYLES.display.fontSize,
    letterSpacing: TEXT_STYLES.display.letterSpacing,
  },
}));
