import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../../theme/useTheme';

/** Fades the left and right edges of its parent into the screen's background. */
export function EdgeFade(): ReactNode {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={background} stopOpacity={1} />
          <Stop offset="0.3" stopColor={background} stopOpacity={0} />
          <Stop offset="0.7" stopColor={background} stopOpacity={0} />
          <Stop offset="1" stopColor={background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
