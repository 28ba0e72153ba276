import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../../domain/locale/deviceLocale';

/** Defaults for the settings that the system reports as null. */
const US_DEFAULTS = {
  measurementSystem: 'us',
  firstWeekday: Weekday.SUNDAY,
  uses24hourClock: false,
};
const INTERNATIONAL_DEFAULTS = {
  measurementSystem: 'metric',
  firstWeekday: Weekday.MONDAY,
  uses24hourClock: true,
};

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const defaults = locale.regionCode === 'US' ? US_DEFAULTS : INTERNATIONAL_DEFAULTS;
  const measurementSystem = locale.measurementSystem ?? defaults.measurementSystem;
  return {
    languageTag: locale.languageTag,
    // The `uk` system maps to metric: UK food labels use g and ml, and fl oz here is the US unit.
    unitSystem: measurementSystem === 'us' ? 'imperial' : 'metric',
    firstWeekday: (calendar.firstWeekday ?? defaults.firstWeekday) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? defaults.uses24hourClock,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
  };
}
