import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/useTheme';

const GRADIENT_ID = 'tabBarBackdrop';

/** Fades the content that scrolls behind the tab bar into the background. */
export function TabBarBackdrop(): ReactNode {
  const { background } = useColors();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.65} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${GRADIENT_ID})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: -16, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
