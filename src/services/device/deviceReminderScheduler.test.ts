import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const sdk = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const responseListeners = new Set<() => void>();

/** As the native modules do, stores the response and then emits it. */
function emitResponse() {
  sdk.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  responseListeners.forEach((listener) => listener());
}

function createScheduler(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceReminderScheduler();
}

beforeEach(() => {
  jest.clearAllMocks();
  responseListeners.clear();
  sdk.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  sdk.setNotificationChannelAsync.mockImplementation(async (id, options) => ({ id, ...options }));
  sdk.getLastNotificationResponse.mockReturnValue(null);
  sdk.clearLastNotificationResponse.mockImplementation(() =>
    sdk.getLastNotificationResponse.mockReturnValue(null),
  );
  sdk.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

test.each([
  { weekday: null, expectedFields: { type: 'daily' } },
  { weekday: 0, expectedFields: { type: 'weekly', weekday: 1 } },
  { weekday: 6, expectedFields: { type: 'weekly', weekday: 7 } },
])('weekday $weekday is scheduled as $expectedFields', async ({ weekday, expectedFields }) => {
  const ids = await createScheduler().schedule([{ id: 'water-09:30', time: '09:30', weekday }]);

  expect(ids).toEqual(['water-09:30']);
  expect(sdk.scheduleNotificationAsync.mock.calls).toStrictEqual([
    [
      {
        identifier: 'water-09:30',
        content: { title: 'Time for a glass of water', sound: true },
        trigger: { ...expectedFields, hour: 9, minute: 30, channelId: 'water-reminders' },
      },
    ],
  ]);
});

test.each([
  { trigger: { type: 'daily', hour: 9, minute: 0 }, expectedWeekday: null },
  { trigger: { type: 'weekly', weekday: 1, hour: 9, minute: 0 }, expectedWeekday: 0 },
  { trigger: { type: 'calendar', dateComponents: { hour: 9 } }, expectedWeekday: null },
  { trigger: { type: 'calendar', dateComponents: { hour: 9, weekday: 7 } }, expectedWeekday: 6 },
])(
  'a pending $trigger.type trigger has weekday $expectedWeekday',
  async ({ trigger, expectedWeekday }) => {
    sdk.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'water-09:00', trigger },
    ]);

    expect(await createScheduler().getPendingReminders()).toEqual([
      { id: 'water-09:00', weekday: expectedWeekday },
    ]);
  },
);

test('cancel passes each identifier', async () => {
  await createScheduler().cancel(['water-09:00', 'water-10:00']);

  expect(sdk.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['water-09:00'],
    ['water-10:00'],
  ]);
});

test.each([
  ['ios', 64],
  ['android', 300],
] as const)('the capacity on %s is %i', (platform, expectedCapacity) => {
  expect(createScheduler(platform).capacity).toBe(expectedCapacity);
});

test('a reminder shows while the app is in the foreground', async () => {
  createScheduler();
  const [handler] = sdk.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('getPermission does not prompt', async () => {
  sdk.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

  expect(await createScheduler().getPermission()).toBe('undetermined');
  expect(sdk.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Android creates the channel before the prompt', async () => {
  await createScheduler('android').requestPermission();

  const [channelCallIndex] = sdk.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex] = sdk.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex!);
});

test('a blocked Android channel counts as denied', async () => {
  sdk.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createScheduler('android').getPermission()).toBe('denied');
});

test('disabled Android notifications count as denied despite the runtime permission', async () => {
  sdk.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await createScheduler('android').getPermission()).toBe('denied');
});

test('a tap that launched the app reaches only the first subscription', () => {
  const scheduler = createScheduler();
  const listener = jest.fn();
  emitResponse();

  const unsubscribe = scheduler.subscribeToTaps(listener);
  unsubscribe();
  scheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap in a running app is not repeated for a later subscription', () => {
  const scheduler = createScheduler();
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToTaps(listener);

  emitResponse();
  unsubscribe();
  scheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
