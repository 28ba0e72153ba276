import type { UnitSystem } from '../units/units';

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  unitSystem: UnitSystem;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  decimalSeparator: '.' | ',';
  groupingSeparator: string;
}
