import { useState, type ReactNode } from 'react';
import { useDaySummary } from '../../hooks/daySummaries';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useNextReminderText } from '../../hooks/reminders';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { WaterGoalSheet } from '../water/WaterGoalSheet';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function GoalsGroup(): ReactNode {
  const navigation = useStackNavigation();
  const profile = useProfile();
  const units = useDisplayUnits();
  const { formatNumber, formatWithUnit } = useFormatter();
  const targets = useDaySummary(useToday()).data?.targets;
  const nextReminderText = useNextReminderText();
  const [isWaterGoalOpen, setIsWaterGoalOpen] = useState(false);
  return (
    <>
      <SettingsGroup title="Goals">
        <SettingsRow
          icon="flag"
          iconColor="weightTrend"
          title="Goal weight"
          value={formatWithUnit(profile.goalWeightKg, units.weight)}
          onPress={() => navigation.navigate('EditGoalWeight')}
        />
        <SettingsRow
          icon="flame"
          iconColor="calories"
          title="Daily targets"
          subtitle={profile.targetsManual ? 'Manual' : 'Automatic'}
          value={targets && `${formatNumber(targets.kcal)} kcal`}
          onPress={() => navigation.navigate('Targets')}
        />
        <SettingsRow
          icon="water"
          iconColor="water"
          title="Water goal"
          value={formatWithUnit(profile.waterGoalMl, units.volume)}
          onPress={() => setIsWaterGoalOpen(true)}
        />
        <SettingsRow
          icon="notifications"
          iconColor="water"
          title="Water reminders"
          value={nextReminderText === null ? 'Off' : 'On'}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      </SettingsGroup>
      {isWaterGoalOpen && <WaterGoalSheet onClose={() => setIsWaterGoalOpen(false)} />}
    </>
  );
}
