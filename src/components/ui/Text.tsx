import type { ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for a figure that changes in place. */
  isTabular?: boolean;
  'aria-live'?: 'polite';
}

/** Android applies `maxFontSizeMultiplier` to the font size but not to the line height. */
function needsManualScaling(maxFontScale: number): boolean {
  return Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color = 'onSurface', align, isTabular, style, ...nativeProps } = props;
  const colors = useColors();
  const maxFontScale = props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  const isScaledManually = needsManualScaling(maxFontScale);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <NativeText
      allowFontScaling={!isScaledManually}
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, React Native's Text does not convert aria-live to the native prop.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        styles[variant],
        isScaledManually && {
          fontSize: fontSize * maxFontScale,
          lineHeight: lineHeight * maxFontScale,
        },
        { color: colors[color] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
