import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../../../theme/typography';
import { useColors } from '../../../theme/useTheme';
import { FieldError } from '../../ui/FieldError';
import { Text } from '../../ui/Text';

const MAX_TEXT_LENGTH = 6;

interface WeightInputProps {
  text: string;
  unitSymbol: string;
  onChangeText: (text: string) => void;
  errorMessage: string | undefined;
}

/** The large, centered weight above the ruler. */
export function WeightInput(props: WeightInputProps): ReactNode {
  const { text, unitSymbol, onChangeText, errorMessage } = props;
  const colors = useColors();
  const unitLabel = (
    <Text variant="figure" color="onSurfaceVariant">
      {unitSymbol}
    </Text>
  );
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        {/* Invisible copies of the unit and the text position the unit after the centered input. */}
        <View aria-hidden style={styles.unitRow}>
          <View style={styles.invisible}>{unitLabel}</View>
          <Text variant="readout" isTabular numberOfLines={1} style={styles.invisible}>
            {text || '0'}
          </Text>
          {unitLabel}
        </View>
        <TextInput
          aria-label="Weight"
          accessibilityHint={errorMessage ?? unitSymbol}
          value={text}
          onChangeText={onChangeText}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALES.readout}
          cursorColor={colors.weightTrend}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            { color: errorMessage ? colors.error : colors.onSurface },
          ]}
        />
      </View>
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Slide, or tap the number to type
        </Text>
      )}
    </View>
  );
}

const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES.readout;

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  field: { alignSelf: 'stretch' },
  unitRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 8 },
  invisible: { opacity: 0 },
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    width: '100%',
    padding: 0,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
