import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/profile';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { useMaintainCurrentWeight } from '../../hooks/weights';
import { useStackNavigation } from '../../navigation/stack';
import { showToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { GoalIllustration } from './GoalIllustration';

export function GoalReachedCard(): ReactNode {
  const navigation = useStackNavigation();
  const { currentWeightKg, goalWeightKg, targetsManual } = useProfile();
  const { formatWeight } = useWeightFormatter();
  const maintainCurrentWeight = useMaintainCurrentWeight();

  async function handleMaintain(): Promise<void> {
    const result = await maintainCurrentWeight();
    if (!result.isSuccess) return;
    const goalText = `Your goal is now to stay at ${formatWeight(currentWeightKg)}`;
    showToast({
      message: targetsManual ? `${goalText}. Your manual targets are unchanged.` : goalText,
    });
  }

  return (
    <Card variant="main" style={styles.card}>
      <GoalIllustration />
      <Text role="heading" variant="figure" align="center">
        You reached your goal!
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {`You aimed for ${formatWeight(goalWeightKg)} and got there. What would you like to do next?`}
      </Text>
      <View style={styles.actions}>
        <Button
          size="small"
          label={`Maintain ${formatWeight(currentWeightKg)}`}
          onPress={handleMaintain}
          style={styles.action}
        />
        <Button
          size="small"
          variant="tonal"
          label="Set a new goal"
          onPress={() => navigation.navigate('EditGoalWeight')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10 },
  action: { flexGrow: 1 },
});
