import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';

/** A note under a group of rows. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4 },
});
