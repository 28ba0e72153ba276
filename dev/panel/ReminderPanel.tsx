import type { ReactNode } from 'react';
import { Button } from '../../src/components/ui/Button';
import { Text } from '../../src/components/ui/Text';
import { addDays } from '../../src/domain/dates/localDate';
import { toClockTime } from '../../src/domain/reminders/clockTime';
import { usePolledValue } from '../../src/hooks/usePolledValue';
import { getToday } from '../../src/services/clock';
import type { PermissionState } from '../../src/services/permission';
import type { FakeServices } from '../fakes/createFakeServices';
import { PanelChoices, PanelSection } from './PanelSection';

const PERMISSION_STATES: readonly PermissionState[] = ['undetermined', 'granted', 'denied'];

function describePendingReminders({ reminderScheduler, clock }: FakeServices): string {
  const today = getToday(clock);
  const currentClockTime = toClockTime(clock.getTime());
  const timesToday = reminderScheduler
    .listTriggerTimes(today)
    .filter((time) => time > currentClockTime);
  const timesTomorrow = reminderScheduler.listTriggerTimes(addDays(today, 1));
  return [
    `Pending: ${reminderScheduler.pendingRequests.size} of ${reminderScheduler.capacity}`,
    `Rest of today: ${timesToday.join(', ') || 'none'}`,
    `Tomorrow: ${timesTomorrow.join(', ') || 'none'}`,
  ].join('\n');
}

export function ReminderPanel({ services }: { services: FakeServices }): ReactNode {
  const { reminderScheduler, operatingSystem } = services;
  const permission = usePolledValue(() => reminderScheduler.permission);
  const description = usePolledValue(() => describePendingReminders(services));

  function changePermission(nextPermission: PermissionState): void {
    reminderScheduler.setPermission(nextPermission);
    operatingSystem.emitForeground();
  }

  return (
    <PanelSection title="Notifications">
      <PanelChoices options={PERMISSION_STATES} value={permission} onChange={changePermission} />
      <Text variant="footnote" color="onSurfaceVariant">
        {description}
      </Text>
      <Button
        label="Tap a reminder"
        size="small"
        variant="tonal"
        onPress={() => reminderScheduler.emitTap()}
      />
    </PanelSection>
  );
}
