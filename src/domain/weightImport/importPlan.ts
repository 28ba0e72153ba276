import type { DisplayUnit } from '../units/units';
import type { DateRange } from '../weight/movingAverage';
import { isSameDisplayedWeight } from '../weight/weightChange';
import type { WeightEntry, WeightReading } from '../weight/weightEntry';

export interface ImportConflict {
  reading: WeightReading;
  storedEntry: WeightEntry;
}

export interface ImportPlan {
  /** Readings whose date has no entry. */
  newReadings: WeightReading[];
  /** Readings whose date has an entry with another weight. */
  conflicts: ImportConflict[];
  /** The number of readings whose date has an entry with the same displayed weight. */
  duplicateCount: number;
}

/** What an import writes, and what undoing it restores. */
export interface ImportSelection {
  readings: WeightReading[];
  replacedEntries: WeightEntry[];
  range: DateRange;
}

export function createImportPlan(
  readings: readonly WeightReading[],
  storedEntries: readonly WeightEntry[],
  unit: DisplayUnit,
): ImportPlan {
  const entriesByDate = new Map(storedEntries.map((entry) => [entry.date, entry]));
  const plan: ImportPlan = { newReadings: [], conflicts: [], duplicateCount: 0 };
  for (const reading of readings) {
    const storedEntry = entriesByDate.get(reading.date);
    if (storedEntry === undefined) {
      plan.newReadings.push(reading);
    } else if (isSameDisplayedWeight(storedEntry.weightKg, reading.weightKg, unit)) {
      plan.duplicateCount++;
    } else {
      plan.conflicts.push({ reading, storedEntry });
    }
  }
  return plan;
}

export function getReadingsRange(readings: readonly WeightReading[]): DateRange | null {
  const dates = readings.map((reading) => reading.date).sort();
  const [startDate] = dates;
  const endDate = dates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Returns null when there is nothing to write. */
export function selectImportReadings(
  plan: ImportPlan,
  shouldReplace: boolean,
): ImportSelection | null {
  const conflicts = shouldReplace ? plan.conflicts : [];
  const readings = plan.newReadings.concat(conflicts.map((conflict) => conflict.reading));
  const replacedEntries = conflicts.map((conflict) => conflict.storedEntry);
  const range = getReadingsRange(readings);
  return range && { readings, replacedEntries, range };
}
