import { roundToDecimals } from '../numbers/arithmetic';
import { convertFromMetric, type DisplayUnit } from '../units/units';
import type { DeviceLocale } from './deviceLocale';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

export interface NumberFormatter {
  /** Grouped, with exactly `decimalCount` decimals: `1,647`, `68.0`. */
  formatNumber: (value: number, decimalCount?: number) => string;
  /** Grouped, without trailing zeros: `8.5`, `2,450`. */
  formatTrimmedNumber: (value: number, maxDecimalCount: number) => string;
  /** Signed unless it rounds to zero: `+214`, `−0.3`, `0.0`. */
  formatSignedNumber: (value: number, decimalCount?: number) => string;
  /** The initial text of a number field: ungrouped, without trailing zeros. */
  formatFieldNumber: (value: number, maxDecimalCount: number) => string;
  /** A stored metric value in `unit`, with its symbol: `68.0 kg`, `2,450 ml`. */
  formatWithUnit: (metricValue: number, unit: DisplayUnit) => string;
  /** The initial text of a field that is typed in `unit`. Empty for an undefined value. */
  formatUnitField: (metricValue: number | undefined, unit: DisplayUnit) => string;
}

/** Uses the device's separators, which the user can set independently of the language. */
export function createNumberFormatter(locale: DeviceLocale): NumberFormatter {
  function localizeNumberText(numberText: string, groupingSeparator: string): string {
    const [integerPart = '', fractionDigits] = numberText.split('.');
    const groupedPart = integerPart
      .replace(THOUSANDS_BOUNDARY_PATTERN, groupingSeparator)
      .replace('-', MINUS_SIGN);
    return fractionDigits ? groupedPart + locale.decimalSeparator + fractionDigits : groupedPart;
  }

  function formatNumber(value: number, decimalCount = 0): string {
    const numberText = roundToDecimals(value, decimalCount).toFixed(decimalCount);
    return localizeNumberText(numberText, locale.groupingSeparator);
  }

  function formatFieldNumber(value: number, maxDecimalCount: number): string {
    return localizeNumberText(String(roundToDecimals(value, maxDecimalCount)), '');
  }

  return {
    formatNumber,
    formatFieldNumber,
    formatTrimmedNumber: (value, maxDecimalCount) =>
      localizeNumberText(String(roundToDecimals(value, maxDecimalCount)), locale.groupingSeparator),
    formatSignedNumber: (value, decimalCount = 0) =>
      (roundToDecimals(value, decimalCount) > 0 ? '+' : '') + formatNumber(value, decimalCount),
    formatWithUnit: (metricValue, unit) =>
      `${formatNumber(convertFromMetric(metricValue, unit), unit.decimalCount)} ${unit.symbol}`,
    formatUnitField: (metricValue, unit) =>
      metricValue === undefined
        ? ''
        : formatFieldNumber(convertFromMetric(metricValue, unit), unit.decimalCount),
  };
}
