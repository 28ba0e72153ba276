import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TargetBreakdown } from '../../components/nutrition/TargetBreakdown';
import { TargetsCard } from '../../components/nutrition/TargetsCard';
import { GoalSummary } from '../../components/profile/GoalSummary';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { IconTile } from '../../components/ui/Tile';
import { calculateEnergyBreakdown, calculateTargets } from '../../domain/nutrition/targets';
import { createGoal } from '../../domain/profile/goal';
import { onboardingAnswersSchema } from '../../domain/profile/onboardingAnswers';
import { calculateDefaultWaterGoalMl } from '../../domain/profile/profile';
import { DISPLAY_UNITS } from '../../domain/units/units';
import { useCompleteOnboarding } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useOnboardingAnswers } from '../../hooks/useOnboardingAnswers';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

export function PlanScreen(): ReactNode {
  const today = useToday();
  const { haptics } = useServices();
  const { formatWithUnit } = useFormatter();
  const completeOnboarding = useCompleteOnboarding();
  const answers = onboardingAnswersSchema.parse(useOnboardingAnswers());
  const inputs = { ...answers, ...createGoal(answers, today) };
  const waterGoalMl = calculateDefaultWaterGoalMl(answers.currentWeightKg, answers.unit);

  async function savePlan(): Promise<void> {
    const result = await completeOnboarding(answers);
    if (result.isSuccess) haptics.playEffect('success');
  }

  return (
    <Screen title={null} footer={<Button label="Start tracking" onPress={savePlan} />}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          Your daily plan is ready
        </Text>
        <GoalSummary weights={answers} />
      </View>
      <TargetsCard targets={calculateTargets(inputs, today)} />
      <ListCard>
        <ListRow
          leading={
            <IconTile icon="water" size={36} foreground="water" background="waterContainer" />
          }
          title="Water"
          value={formatWithUnit(waterGoalMl, DISPLAY_UNITS[answers.unit].volume)}
        />
      </ListCard>
      <SectionHeader title="How it adds up" />
      <TargetBreakdown breakdown={calculateEnergyBreakdown(inputs, today)} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        An estimate that follows your weight. You can change any of it in Settings.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 10, paddingBottom: 6 },
});
