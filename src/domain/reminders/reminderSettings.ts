import { z } from 'zod';
import { clockTimeSchema } from './clockTime';

export const INTERVAL_MIN_RANGE = { min: 30, max: 240 } as const;

export const reminderSettingsSchema = z
  .object({
    /** The user's choice. It stays true while the notification permission is missing. */
    enabled: z.boolean(),
    intervalMin: z.int().min(INTERVAL_MIN_RANGE.min).max(INTERVAL_MIN_RANGE.max),
    startTime: clockTimeSchema,
    /** Before `startTime` when the window spans midnight. */
    endTime: clockTimeSchema,
    /** The identifiers that the last complete `syncReminders` left pending. */
    scheduledIds: z.array(z.string()),
  })
  .refine((settings) => settings.startTime !== settings.endTime, {
    path: ['endTime'],
    message: 'Choose different start and end times',
  });
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  intervalMin: 60,
  startTime: '09:00',
  endTime: '21:00',
  scheduledIds: [],
};
