import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { TabScreen } from '../../components/ui/TabScreen';
import { NotificationPermissionBanner } from '../../components/water/NotificationPermissionBanner';
import { WaterDay } from '../../components/water/WaterDay';
import { WaterWeekCard } from '../../components/water/WaterWeekCard';
import { useNextReminderText } from '../../hooks/reminders';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';

export function WaterScreen(): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const nextReminderText = useNextReminderText();
  return (
    <TabScreen
      title="Water"
      actions={
        <Button
          label="Reminders"
          icon={nextReminderText ? 'notifications' : 'notifications-outline'}
          size="small"
          variant="surface"
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      }
    >
      <NotificationPermissionBanner />
      <WaterDay
        date={today}
        logDetail={nextReminderText ? `Next reminder ${nextReminderText}` : undefined}
      />
      <WaterWeekCard />
    </TabScreen>
  );
}
