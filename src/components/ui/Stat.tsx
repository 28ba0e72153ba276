import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, type FigureProps } from './Figure';
import { Text } from './Text';

interface StatProps extends FigureProps {
  label: string;
  isCentered?: boolean;
}

/** A caption above a figure. Its accessibility label is `label: value unit`. */
export function Stat({ label, isCentered, ...figureProps }: StatProps): ReactNode {
  const spokenValue = [figureProps.value, figureProps.unit].filter(Boolean).join(' ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={[styles.stat, isCentered && styles.centered]}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Figure {...figureProps} />
    </View>
  );
}

/** Lays out `Stat` children in one row, which wraps at large text sizes. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stat: { flexGrow: 1, minWidth: '26%', maxWidth: '100%' },
  centered: { alignItems: 'center' },
});
