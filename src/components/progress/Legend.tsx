import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';

const MARK_HEIGHT = 8;
const MARKS = {
  dot: { path: 'M3 4h0.01', width: 6, strokeWidth: 6 },
  line: { path: 'M2 4h12', width: 16, strokeWidth: 3 },
  dashes: { path: 'M1 4h5m4 0h5', width: 16, strokeWidth: 2 },
};

export interface LegendItem {
  label: string;
  mark: keyof typeof MARKS;
  color: ColorName;
  opacity?: number;
}

/** Hidden from screen readers, because each chart has a spoken summary. */
export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, mark, color, opacity }) => (
        <View key={label} style={styles.item}>
          <Svg width={MARKS[mark].width} height={MARK_HEIGHT}>
            <Path
              d={MARKS[mark].path}
              stroke={colors[color]}
              strokeOpacity={opacity}
              strokeWidth={MARKS[mark].strokeWidth}
              strokeLinecap="round"
            />
          </Svg>
          <Text variant="footnote" color="onSurfaceVariant" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
