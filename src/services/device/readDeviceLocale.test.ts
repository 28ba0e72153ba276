import { getCalendars, getLocales } from 'expo-localization';
import { readDeviceLocale } from './readDeviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

function mockDeviceSettings(locale: object, calendar: object) {
  (getLocales as jest.Mock).mockReturnValue([locale]);
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
}

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  [null, 'metric'],
])('measurementSystem %s maps to %s', (measurementSystem, expectedSystem) => {
  mockDeviceSettings({ measurementSystem }, {});
  expect(readDeviceLocale().unitSystem).toBe(expectedSystem);
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('firstWeekday %s maps to %d', (firstWeekday, expectedWeekday) => {
  mockDeviceSettings({}, { firstWeekday });
  expect(readDeviceLocale().firstWeekday).toBe(expectedWeekday);
});

test('settings that are null in the US take the US defaults', () => {
  mockDeviceSettings(
    { measurementSystem: null, regionCode: 'US' },
    { firstWeekday: null, uses24hourClock: null },
  );
  expect(readDeviceLocale()).toMatchObject({
    unitSystem: 'imperial',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});
