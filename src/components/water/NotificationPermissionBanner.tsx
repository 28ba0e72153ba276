import type { ReactNode } from 'react';
import { useReminderStatus, useUpdateReminderSettings } from '../../hooks/reminders';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

/** Shown while reminders are on but the system does not allow notifications. */
export function NotificationPermissionBanner(): ReactNode {
  const { operatingSystem } = useServices();
  const status = useReminderStatus().data;
  const updateSettings = useUpdateReminderSettings();
  if (!status?.settings.enabled || status.permission === 'granted') return null;

  // After a restore on a new iPhone: the system settings list notifications only after a prompt.
  if (status.permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon="notifications-outline"
        title="Allow notifications to get your reminders"
        onPress={() => updateSettings({ enabled: true })}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off — open system settings"
      onPress={() => operatingSystem.openSettings()}
    />
  );
}
