import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../../domain/locale/deviceLocale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    // The `uk` system maps to metric: UK food labels use g and ml, and fl oz here is the US unit.
    unitSystem: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? true,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
  };
}
