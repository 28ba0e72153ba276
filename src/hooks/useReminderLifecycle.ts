import { useEffect } from 'react';
import { sumWaterMl } from '../domain/water/waterLog';
import { isWaterGoalReached } from '../domain/water/waterProgress';
import { useStackNavigation } from '../navigation/stack';
import type { Services } from '../services/services';
import { showToast } from '../stores/toastStore';
import { syncReminders, type SyncOptions } from '../usecases/reminders/syncReminders';
import { useProfile } from './profile';
import { useReminderStatus } from './reminders';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useWaterLogs } from './water';

function startSync(services: Services, options?: SyncOptions): void {
  syncReminders(services, options).catch((error: unknown) => {
    console.error('syncReminders failed', error);
    showToast({ message: 'Your reminders didn’t update. Reopen Oatmile to try again.' });
  });
}

/** Keeps the pending reminders current and opens Water when one is tapped. Mount it once. */
export function useReminderLifecycle(): void {
  const services = useServices();
  const navigation = useStackNavigation();
  const today = useToday();
  const profile = useProfile();
  const { data: status, refetch: refetchStatus } = useReminderStatus();
  const totalMl = sumWaterMl(useWaterLogs(today).data ?? []);
  const isGoalReached = isWaterGoalReached(totalMl, profile);

  // Android needs every alarm set again at launch, because a force-stop clears them, and at the
  // goal, because an inexact alarm for an earlier time can still be waiting to fire.
  useEffect(() => startSync(services, { shouldRescheduleAll: true }), [services, isGoalReached]);
  useEffect(() => startSync(services), [services, today, totalMl, profile.waterGoalMl, status]);

  useForegroundEffect(() => {
    // The permission may have changed in the system settings.
    void refetchStatus();
    startSync(services);
  });

  useEffect(
    () =>
      services.reminderScheduler.subscribeToTaps(() =>
        navigation.popTo('Tabs', { screen: 'Water' }),
      ),
    [navigation, services],
  );
}
