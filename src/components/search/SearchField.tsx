import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { QUERY_MAX_LENGTH } from '../../domain/search/foodQuery';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/typography';
import { createThemedStyles, useColors } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search-outline" />
      <TextInput
        ref={inputRef}
        aria-label="Search foods"
        placeholder="Search, or try “2 eggs”"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={QUERY_MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.figure}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {value !== '' && (
        <PressableScale aria-label="Clear search" onPress={clearText} style={styles.clearButton}>
          <Icon name="close-circle" color="onSurfaceVariant" />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.cardGap,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 8,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.heading.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
