import type { DeviceLocale } from '../src/domain/locale/deviceLocale';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  unitSystem: 'metric',
  firstWeekday: 1,
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
};
