import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme/useTheme';

const TABLE_HEADER_PATH = 'M14 22h22m10 0h14';
const TABLE_ROWS_PATH = 'M14 39h22m10 0h14M14 54h22m10 0h14M14 69h22m10 0h14';
const ARROW_PATH = 'M88 45h20m-7-7l7 7l-7 7';
const READINGS_PATH = 'M136 10h0.1M146 34h0.1M164 22h0.1M174 54h0.1M196 42h0.1M206 74h0.1';
const TREND_PATH = 'M126 18C146 18 152 30 168 37S190 58 204 60S220 68 228 70';

/** A table that turns into a trend line. */
export function ImportIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={236} height={90}>
        <Rect width={74} height={90} rx={16} fill={colors.surfaceVariant} />
        <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={TABLE_HEADER_PATH} stroke={colors.onSurface} />
          <Path d={TABLE_ROWS_PATH + READINGS_PATH} stroke={colors.outline} />
          <Path d={ARROW_PATH} stroke={colors.onSurfaceVariant} strokeWidth={2} />
          <Path d={TREND_PATH} stroke={colors.weightTrend} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginTop: 8, marginBottom: 14 },
});
