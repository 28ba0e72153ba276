import { screen } from '@testing-library/react-native';
import { selectReminderSettings } from '../../src/database/reminderRepository';
import { addDays } from '../../src/domain/dates/localDate';
import { TEST_DATE } from '../createStorageServices';
import { pressButton } from '../renderApp';
import {
  addCustomAmount,
  enableReminders,
  NOTIFICATIONS_OFF_TEXT,
  openWaterTab,
} from '../waterSteps';

test('acceptance check 7: a denied permission links to the settings and schedules nothing', async () => {
  const { database, operatingSystem, reminderScheduler } = await openWaterTab('denied');

  await enableReminders();
  await pressButton(NOTIFICATIONS_OFF_TEXT);

  expect(operatingSystem.openSettingsCount).toBe(1);
  expect(reminderScheduler.pendingRequests.size).toBe(0);
  expect((await selectReminderSettings(database))?.scheduledIds).toEqual([]);
});

test('acceptance check 8: reaching the goal stops the reminders for the rest of today', async () => {
  const { clock, reminderScheduler } = await openWaterTab();
  await enableReminders();
  expect(screen.getByText('13 reminders a day, next at 09:00')).toBeOnTheScreen();
  await pressButton('Back');
  clock.setTime(`${TEST_DATE}T11:20`);

  await addCustomAmount('2000');
  expect(reminderScheduler.listTriggerTimes(TEST_DATE)).toHaveLength(13);
  await addCustomAmount('450');

  expect(reminderScheduler.listTriggerTimes(TEST_DATE)).toEqual(['09:00', '10:00', '11:00']);
  expect(reminderScheduler.listTriggerTimes(addDays(TEST_DATE, 1))).toHaveLength(13);
  expect(screen.getByText('Next reminder tomorrow at 09:00')).toBeOnTheScreen();
});
