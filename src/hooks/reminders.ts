import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectReminderSettings } from '../database/reminderRepository';
import { toClockTime, toReferenceTime } from '../domain/reminders/clockTime';
import { findNextReminder } from '../domain/reminders/nextReminder';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
} from '../domain/reminders/reminderSettings';
import { sumWaterMl } from '../domain/water/waterLog';
import { isWaterGoalReached } from '../domain/water/waterProgress';
import type { PermissionState } from '../services/permission';
import {
  updateReminderSettings,
  type ReminderChanges,
} from '../usecases/reminders/updateReminderSettings';
import { useProfile } from './profile';
import { useFormatter } from './useFormatter';
import { usePolledValue } from './usePolledValue';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useWrite, type Write } from './useWrite';
import { useWaterLogs } from './water';

interface ReminderStatus {
  settings: ReminderSettings;
  permission: PermissionState;
}

export function useReminderStatus(): UseQueryResult<ReminderStatus> {
  const { database, reminderScheduler } = useServices();
  return useQuery({
    queryKey: ['reminders'],
    queryFn: async () => ({
      settings: (await selectReminderSettings(database)) ?? DEFAULT_REMINDER_SETTINGS,
      permission: await reminderScheduler.getPermission(),
    }),
  });
}

/** `useReminderLifecycle` observes the change and applies the schedule. */
export function useUpdateReminderSettings(): Write<ReminderChanges> {
  return useWrite(updateReminderSettings, ['reminders']);
}

/** Returns `at 15:00` or `tomorrow at 09:00`; null while reminders are off or not permitted. */
export function useNextReminderText(): string | null {
  const { clock } = useServices();
  const { formatTime } = useFormatter();
  const status = useReminderStatus().data;
  const logs = useWaterLogs(useToday()).data;
  const profile = useProfile();
  const currentClockTime = usePolledValue(() => toClockTime(clock.getTime()));
  if (logs === undefined || !status?.settings.enabled || status.permission !== 'granted') {
    return null;
  }
  const isGoalReached = isWaterGoalReached(sumWaterMl(logs), profile);
  const { time, isTomorrow } = findNextReminder(status.settings, isGoalReached, currentClockTime);
  return `${isTomorrow ? 'tomorrow at' : 'at'} ${formatTime(toReferenceTime(time))}`;
}
