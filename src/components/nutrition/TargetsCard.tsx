import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { MACROS } from './macros';

export function TargetsCard({ targets }: { targets: Nutrients }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Card variant="main" style={styles.card}>
      <View accessible style={styles.calories}>
        <View style={styles.figure}>
          <Figure variant="display" value={formatNumber(targets.kcal)} />
          <Text color="onSurfaceVariant">kcal a day</Text>
        </View>
        <ProgressRing fraction={1} size={76} strokeWidth={8}>
          <Icon name="flame" size={26} />
        </ProgressRing>
      </View>
      <StatRow>
        {MACROS.map((macro) => (
          <View key={macro.key} style={styles.macro}>
            <Stat label={macro.label} value={formatNumber(targets[macro.key])} unit="g" />
            <ProgressBar fraction={1} color={macro.color} />
          </View>
        ))}
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  calories: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1 },
  macro: { flex: 1, gap: 6 },
});
