import { DEFAULT_REMINDER_SETTINGS, reminderSettingsSchema } from './reminderSettings';

test.each([
  { intervalMin: 29 },
  { intervalMin: 241 },
  { intervalMin: 45.5 },
  { startTime: '9:00' },
  { startTime: '09:00:00' },
  { endTime: '24:00' },
  { startTime: '10:00', endTime: '10:00' },
])('reminderSettingsSchema refuses %j', (changes) => {
  const result = reminderSettingsSchema.safeParse({ ...DEFAULT_REMINDER_SETTINGS, ...changes });

  expect(result.success).toBe(false);
});
