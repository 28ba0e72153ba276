import type { ReactNode } from 'react';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { NotificationPermissionBanner } from '../../components/water/NotificationPermissionBanner';
import { ReminderIntervalCard } from '../../components/water/ReminderIntervalCard';
import { ReminderSummaryCard } from '../../components/water/ReminderSummaryCard';
import { ReminderWindowCard } from '../../components/water/ReminderWindowCard';
import { useReminderStatus, useUpdateReminderSettings } from '../../hooks/reminders';

/** Every change is saved at once. */
export function ReminderSettingsScreen(): ReactNode {
  const statusQuery = useReminderStatus();
  const updateSettings = useUpdateReminderSettings();
  return (
    <Screen title="Reminders">
      <NotificationPermissionBanner />
      <QueryView query={statusQuery} skeletonHeight={204}>
        {({ settings }) => (
          <>
            <ReminderSummaryCard
              settings={settings}
              onChangeEnabled={(enabled) => updateSettings({ enabled })}
            />
            <SectionHeader title="How often" />
            <ReminderIntervalCard
              intervalMin={settings.intervalMin}
              onChange={(intervalMin) => updateSettings({ intervalMin })}
            />
            <SectionHeader title="When" />
            <ReminderWindowCard settings={settings} onChange={updateSettings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
