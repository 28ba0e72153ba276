import pluralize from 'pluralize';
import { getYear, type LocalDate } from '../domain/dates/localDate';
import { convertFromMetric, type DisplayUnit } from '../domain/units/units';
import { useDisplayUnits } from './profile';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

interface WeightFormatter {
  unit: DisplayUnit;
  /** `68.0 kg` */
  formatWeight: (weightKg: number) => string;
  /** `68.0` */
  formatWeightValue: (weightKg: number) => string;
  /** `−0.3` or `+0.3` */
  formatChangeValue: (changeKg: number) => string;
  /** `1 weigh-in` or `3,650 weigh-ins` */
  formatReadingCount: (readingCount: number) => string;
  /** `8 Jan`, or `8 Dec 2026` in another year. */
  formatShortDate: (date: LocalDate) => string;
}

/** Formats stored kilograms in the user's weight unit. */
export function useWeightFormatter(): WeightFormatter {
  const { formatDate, formatNumber, formatSignedNumber, formatWithUnit } = useFormatter();
  const unit = useDisplayUnits().weight;
  const currentYear = getYear(useToday());
  return {
    unit,
    formatWeight: (weightKg) => formatWithUnit(weightKg, unit),
    formatWeightValue: (weightKg) =>
      formatNumber(convertFromMetric(weightKg, unit), unit.decimalCount),
    formatChangeValue: (changeKg) =>
      formatSignedNumber(convertFromMetric(changeKg, unit), unit.decimalCount),
    formatReadingCount: (count) => `${formatNumber(count)} ${pluralize('weigh-in', count)}`,
    formatShortDate: (date) =>
      formatDate(date, getYear(date) === currentYear ? 'dayMonth' : 'dayMonthYear'),
  };
}
