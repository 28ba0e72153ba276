import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Text } from '../../src/components/ui/Text';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.section}>
      <Text variant="captionStrong">{title}</Text>
      {children}
    </Card>
  );
}

interface PanelChoicesProps<Value> {
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function PanelChoices<Value extends string>(props: PanelChoicesProps<Value>): ReactNode {
  return (
    <View style={styles.choices}>
      {props.options.map((option) => (
        <Button
          key={option}
          label={option}
          size="small"
          variant={option === props.value ? 'primary' : 'tonal'}
          onPress={() => props.onChange(option)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { minHeight: 28, paddingVertical: 4, paddingHorizontal: 10 },
});
