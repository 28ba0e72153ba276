import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import { roundToDecimals } from '../numbers/arithmetic';
import type { DisplayUnit } from '../units/units';
import { calculateTrendDay, type DateRange } from './movingAverage';
import { isSameDisplayedWeight } from './weightChange';
import type { WeightReading } from './weightEntry';

/** A draft is compared with the readings that are at most this many days from its date. */
const NEARBY_DAY_COUNT = 30;
const MAX_PLAUSIBLE_CHANGE_PERCENT = 10;

export interface DraftReview {
  /** The reading of the same date, when saving would change its displayed weight. */
  replacedReading: WeightReading | null;
  /** The reading nearest in time, when the draft differs from it by more than 10 %. */
  divergentReading: WeightReading | null;
  previousReading: WeightReading | null;
  /** The 7-day average of the draft's date once it is saved. */
  averageKg: number;
}

export function getNearbyRange(date: LocalDate): DateRange {
  return { startDate: addDays(date, -NEARBY_DAY_COUNT), endDate: addDays(date, NEARBY_DAY_COUNT) };
}

function isPlausibleChange(fromKg: number, toKg: number): boolean {
  const changePercent = (Math.abs(toKg - fromKg) / fromKg) * 100;
  return roundToDecimals(changePercent, 3) <= MAX_PLAUSIBLE_CHANGE_PERCENT;
}

/** Describes the effect of saving `draft`. `storedReadings` excludes an entry that is being edited. */
export function reviewWeightDraft(
  draft: WeightReading,
  storedReadings: readonly WeightReading[],
  unit: DisplayUnit,
): DraftReview {
  const countDaysApart = ({ date }: WeightReading): number =>
    Math.abs(countDaysBetween(date, draft.date));
  const readingsByDistance = storedReadings
    .filter((reading) => countDaysApart(reading) <= NEARBY_DAY_COUNT)
    .sort((left, right) => countDaysApart(left) - countDaysApart(right));
  const otherReadings = readingsByDistance.filter(({ date }) => date !== draft.date);
  const sameDateReading = readingsByDistance.find(({ date }) => date === draft.date);
  // The reading of the same date is the last resort, because the draft may be its correction.
  const referenceReading = otherReadings[0] ?? sameDateReading;

  const isReplacement =
    sameDateReading && !isSameDisplayedWeight(sameDateReading.weightKg, draft.weightKg, unit);
  const isDivergent =
    referenceReading && !isPlausibleChange(referenceReading.weightKg, draft.weightKg);
  return {
    replacedReading: isReplacement ? sameDateReading : null,
    divergentReading: isDivergent ? referenceReading : null,
    previousReading: otherReadings.find(({ date }) => date < draft.date) ?? null,
    averageKg:
      calculateTrendDay([...otherReadings, draft], draft.date)?.averageKg ?? draft.weightKg,
  };
}
