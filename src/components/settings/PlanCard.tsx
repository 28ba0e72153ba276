import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateRemainingKg, resolveGoalDirection } from '../../domain/profile/goal';
import type { GoalDirection } from '../../domain/profile/profile';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';

const PLANS: Record<GoalDirection, { icon: IconName; title: string }> = {
  lose: { icon: 'trending-down', title: 'Losing weight' },
  maintain: { icon: 'checkmark', title: 'Keeping your weight' },
  gain: { icon: 'trending-up', title: 'Gaining weight' },
};

export function PlanCard(): ReactNode {
  const profile = useProfile();
  const { weight: weightUnit } = useDisplayUnits();
  const { formatWithUnit } = useFormatter();
  const direction = resolveGoalDirection(profile);
  const { icon, title } = PLANS[direction];
  const distanceKg = Math.abs(calculateRemainingKg(profile));
  return (
    <Card accessible variant="main" style={styles.card}>
      <IconTile icon={icon} size={56} foreground="onPrimary" background="primary" />
      <View style={styles.texts}>
        <Text variant="figure">{title}</Text>
        <Text color="onSurfaceVariant">
          {direction === 'maintain'
            ? `Around ${formatWithUnit(profile.goalWeightKg, weightUnit)}`
            : `${formatWithUnit(distanceKg, weightUnit)} to your goal`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
