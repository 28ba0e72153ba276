import { selectRequiredProfile } from '../../database/profileRepository';
import { deleteWeightEntries, upsertWeightEntries } from '../../database/weightRepository';
import type { LocalDate } from '../../domain/dates/localDate';
import { isGoalReached } from '../../domain/profile/goal';
import { weightEntrySchema, type WeightReading } from '../../domain/weight/weightEntry';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { syncCurrentWeight } from '../profile/saveProfile';

export interface WeightChanges {
  /** Applied before `savedReadings`. */
  deletedDates?: readonly LocalDate[];
  /** Each replaces any entry of its date. A restored or edited entry keeps its `id`. */
  savedReadings?: readonly (WeightReading & { id?: string })[];
}

export interface WeightChangeOutcome {
  hasJustReachedGoal: boolean;
}

/** Applies `changes` and updates the current weight and the targets, all in one transaction. */
export async function changeWeights(
  { database, clock, generateId }: StorageServices,
  { deletedDates = [], savedReadings = [] }: WeightChanges,
): Promise<WeightChangeOutcome> {
  const entries = savedReadings.map(({ id = generateId(), date, weightKg }) =>
    weightEntrySchema.parse({ id, date, weightKg }),
  );
  return database.runTransaction(async (transaction) => {
    const previousProfile = await selectRequiredProfile(transaction);
    await deleteWeightEntries(transaction, deletedDates);
    await upsertWeightEntries(transaction, entries);
    await syncCurrentWeight(transaction, getToday(clock));
    const profile = await selectRequiredProfile(transaction);
    return { hasJustReachedGoal: isGoalReached(profile) && !isGoalReached(previousProfile) };
  });
}
