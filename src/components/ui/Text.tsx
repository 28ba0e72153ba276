import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for a figure that changes in place. */
  isTabular?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color = 'onSurface', align, isTabular, style, ...nativeProps } = props;
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles[variant],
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
