import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { parseClockTime } from '../../domain/reminders/clockTime';
import type { ReminderRequest } from '../../domain/reminders/reminderSchedule';
import type { PermissionState } from '../permission';
import type { PendingReminder, ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'water-reminders';
const REMINDER_CONTENT = { title: 'Time for a glass of water', sound: true };

/** iOS silently drops requests beyond 64. Android throws at 500 alarms, which libraries share. */
const IOS_CAPACITY = 64;
const ANDROID_CAPACITY = 300;

/** expo-notifications numbers weekdays from 1 for Sunday. */
const SDK_WEEKDAY_OFFSET = 1;

/** A pending trigger: Android reports `weekday`, and iOS reports `dateComponents.weekday`. */
const weekdayFieldSchema = z.object({ weekday: z.number().nullish() });
const pendingTriggerSchema = weekdayFieldSchema.extend({
  dateComponents: weekdayFieldSchema.nullish(),
});

function createTrigger({ time, weekday }: ReminderRequest): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const fields = { ...parseClockTime(time), channelId: CHANNEL_ID };
  return weekday === null
    ? { type: DAILY, ...fields }
    : { type: WEEKLY, weekday: weekday + SDK_WEEKDAY_OFFSET, ...fields };
}

function toPendingReminder(request: Notifications.NotificationRequest): PendingReminder {
  const trigger = pendingTriggerSchema.parse(request.trigger);
  const sdkWeekday = trigger.weekday ?? trigger.dateComponents?.weekday;
  return { id: request.identifier, weekday: sdkWeekday ? sdkWeekday - SDK_WEEKDAY_OFFSET : null };
}

/** Resolves to null on iOS. An existing channel keeps the importance that the user gave it. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Water reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<PermissionState> {
  const channel = await ensureChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  // On Android, `status` reflects the app's notification switch and `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status;
}

async function requestPermission(): Promise<PermissionState> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function scheduleRequests(requests: readonly ReminderRequest[]): Promise<string[]> {
  const ids: string[] = [];
  for (const request of requests) {
    const id = await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: REMINDER_CONTENT,
      trigger: createTrigger(request),
    });
    ids.push(id);
  }
  return ids;
}

async function cancelRequests(ids: readonly string[]): Promise<void> {
  for (const id of ids) await Notifications.cancelScheduledNotificationAsync(id);
}

function subscribeToTaps(listener: () => void): () => void {
  function deliverTap(): void {
    // The SDK keeps every response until it is cleared, and the next subscriber would repeat it.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  if (Notifications.getLastNotificationResponse()) deliverTap();
  return () => subscription.remove();
}

/** Also installs the handler that shows a reminder while the app is in the foreground. */
export function createDeviceReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    capacity: Platform.OS === 'android' ? ANDROID_CAPACITY : IOS_CAPACITY,
    getPermission,
    requestPermission,
    getPendingReminders: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toPendingReminder),
    schedule: scheduleRequests,
    cancel: cancelRequests,
    subscribeToTaps,
  };
}
