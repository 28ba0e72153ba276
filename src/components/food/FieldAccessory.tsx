import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

const NO_BREAK_SPACE = '\u00A0';

interface FieldAccessoryProps {
  /** Without it, an empty line takes the height of a label. */
  label?: string;
  children: ReactNode;
}

/** Aligns a control with the input of the `TextField` beside it, at any text size. */
export function FieldAccessory({
  label = NO_BREAK_SPACE,
  children,
}: FieldAccessoryProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  control: { minHeight: 52, justifyContent: 'center' },
});
