import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** A line of this text has the height of a field's label. */
const NO_BREAK_SPACE = '\u00A0';

/** Aligns a control with the input of the `TextField` beside it, at any text size. */
export function FieldAccessory({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.column}>
      <Text aria-hidden variant="caption">
        {NO_BREAK_SPACE}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  control: { minHeight: 52, justifyContent: 'center' },
});
