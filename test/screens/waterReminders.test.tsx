import { act, screen } from '@testing-library/react-native';
import { selectReminderSettings } from '../../src/database/reminderRepository';
import { captureConsole } from '../captureConsole';
import { seedProfile, TEST_DATE } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { emitForeground } from '../emitForeground';
import {
  advanceTimers,
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { TEST_LOCALE } from '../testLocale';
import {
  addCustomAmount,
  enableReminders,
  NOTIFICATIONS_OFF_TEXT,
  openWaterTab,
} from '../waterSteps';

async function renderEnabledReminders() {
  const services = await openWaterTab();
  await enableReminders();
  return services;
}

async function renderReachedGoal() {
  const services = await renderEnabledReminders();
  await pressButton('Back');
  await addCustomAmount('2000');
  await addCustomAmount('450');
  return services;
}

async function pickEndHour(hourLabel: string) {
  await pressButton(/^End time/);
  await pressControl('radio', `Hour ${hourLabel}`);
  await pressButton('Done');
}

describe('settings', () => {
  test('a new interval updates the result line and the schedule', async () => {
    const { reminderScheduler } = await renderEnabledReminders();

    await pressControl('radio', '4 h');
    await pressButton('Shorter interval');

    expect(screen.getByText('4 reminders a day, next at 09:00')).toBeOnTheScreen();
    expect(reminderScheduler.listTriggerTimes(TEST_DATE)).toEqual([
      '09:00',
      '12:45',
      '16:30',
      '20:15',
    ]);
  });

  test('an end before the start spans midnight', async () => {
    const { reminderScheduler } = await renderEnabledReminders();

    await pickEndHour('01');

    expect(screen.getByText('The next day')).toBeOnTheScreen();
    expect(reminderScheduler.listTriggerTimes(TEST_DATE)).toHaveLength(17);
  });

  test('equal times show an error and are not stored', async () => {
    const { database } = await renderEnabledReminders();

    await pickEndHour('09');

    expect(screen.getByText('Choose different start and end times')).toBeOnTheScreen();
    expect((await selectReminderSettings(database))?.endTime).toBe('21:00');
  });

  test('times follow a 12-hour clock', async () => {
    const locale = { ...TEST_LOCALE, uses24HourClock: false };
    await renderApp(await seedProfile({ ...createTestServices(), locale }));
    await pressControl('tab', 'Water');
    await enableReminders();

    await pressButton('Start time, 9:00 AM');
    await pressControl('radio', 'Hour 12');
    await pressControl('radio', 'Period PM');
    await pressButton('Done');

    expect(screen.getByText('10 reminders a day, next at 12:00 PM')).toBeOnTheScreen();
  });

  test('turning reminders off cancels them', async () => {
    const { reminderScheduler } = await renderEnabledReminders();

    await pressControl('switch', 'Water reminders');

    expect(reminderScheduler.pendingRequests.size).toBe(0);
  });

  test('the next time follows the clock', async () => {
    const { clock } = await renderEnabledReminders();

    clock.setTime(`${TEST_DATE}T14:20`);
    await advanceTimers(1000);

    expect(screen.getByText('13 reminders a day, next at 15:00')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested only when reminders are turned on', async () => {
    const { reminderScheduler } = await openWaterTab();
    expect(reminderScheduler.permission).toBe('undetermined');

    await enableReminders();

    expect(reminderScheduler.permission).toBe('granted');
  });

  test('a revocation shows the notice on return', async () => {
    const services = await renderEnabledReminders();

    services.reminderScheduler.setPermission('denied');
    await emitForeground(services);

    expect(screen.getByRole('button', { name: NOTIFICATIONS_OFF_TEXT })).toBeOnTheScreen();
    expect(services.reminderScheduler.pendingRequests.size).toBe(0);
  });

  test('a later grant starts the reminders on return', async () => {
    const services = await openWaterTab('denied');
    await enableReminders();

    services.reminderScheduler.setPermission('granted');
    await emitForeground(services);

    expect(screen.queryByText(NOTIFICATIONS_OFF_TEXT)).toBeNull();
    expect(services.reminderScheduler.pendingRequests.size).toBe(13);
  });

  test('enabled reminders offer the prompt when it was never shown', async () => {
    const services = await renderEnabledReminders();
    services.reminderScheduler.setPermission('undetermined');
    await emitForeground(services);

    await pressButton('Allow notifications to get your reminders');

    expect(services.reminderScheduler.pendingRequests.size).toBe(13);
  });
});

describe('lifecycle', () => {
  test('a launch schedules every pending request again', async () => {
    const services = await renderEnabledReminders();
    screen.unmount();
    const schedule = jest.spyOn(services.reminderScheduler, 'schedule');

    await renderApp(services);

    expect(schedule.mock.calls.flat(2)).toHaveLength(13);
  });

  test('raising a reached goal restores the reminders of today', async () => {
    const { reminderScheduler } = await renderReachedGoal();

    await pressButton('Edit water goal');
    await fillField('Daily goal', '3000');
    await pressButton('Save goal');

    expect(reminderScheduler.listTriggerTimes(TEST_DATE)).toHaveLength(13);
  });

  test('the day change restores the daily triggers', async () => {
    const { clock, reminderScheduler } = await renderReachedGoal();

    clock.setTime('2027-01-10T00:00');
    await advanceTimers(1000);
    await flushUpdates();

    const pendingReminders = await reminderScheduler.getPendingReminders();
    expect(pendingReminders.map(({ weekday }) => weekday)).toEqual(Array(13).fill(null));
  });

  test('a scheduling failure is shown', async () => {
    const { reminderScheduler } = await openWaterTab();
    captureConsole('error');
    jest.spyOn(reminderScheduler, 'schedule').mockRejectedValue(new Error('Alarm limit'));

    await enableReminders();

    expect(screen.getByText(/^Your reminders didn’t update/)).toBeOnTheScreen();
  });

  test('a tap on a reminder opens Water from another screen', async () => {
    const { reminderScheduler } = await openWaterTab();
    await pressControl('tab', 'Today');
    await pressButton('Settings');

    act(() => reminderScheduler.emitTap());
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Water' })).toBeSelected();
  });

  test('a tap that launches the app opens Water once', async () => {
    const services = await seedProfile(createTestServices());
    services.reminderScheduler.emitTap();

    await renderApp(services);
    expect(screen.getByRole('tab', { name: 'Water' })).toBeSelected();
    await pressControl('tab', 'Today');
    await emitForeground(services);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
