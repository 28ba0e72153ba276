import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TaskProgressCardProps {
  label: string;
  percentage: number;
  onCancel: () => void;
}

export function TaskProgressCard(props: TaskProgressCardProps): ReactNode {
  const { label, percentage, onCancel } = props;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.texts}
        >
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {`${percentage}% · Keep Oatmile open`}
          </Text>
        </View>
        <Button label="Cancel" variant="tonal" size="small" onPress={onCancel} />
      </View>
      <ProgressBar fraction={percentage / 100} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
