import { selectRequiredProfile, upsertProfile } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/sqlConnection';
import { deleteTargetsFrom, upsertTargets } from '../../database/targetsRepository';
import { selectLatestWeightEntry } from '../../database/weightRepository';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { calculateTargets } from '../../domain/nutrition/targets';
import type { Profile } from '../../domain/profile/profile';

/** Makes `targets` apply from `today` on. Earlier days keep their targets. */
export async function saveTargets(
  transaction: SqlExecutor,
  targets: Nutrients,
  today: LocalDate,
): Promise<void> {
  // After westward travel a record can be dated tomorrow; it must not override this newer one.
  await deleteTargetsFrom(transaction, today);
  await upsertTargets(transaction, [{ ...targets, effectiveDate: today }]);
}

/** Stores `profile` and, unless its targets are manual, the targets that follow from it. */
export async function saveProfile(
  transaction: SqlExecutor,
  profile: Profile,
  today: LocalDate,
): Promise<void> {
  await upsertProfile(transaction, profile);
  if (!profile.targetsManual) {
    await saveTargets(transaction, calculateTargets(profile, today), today);
  }
}

/** Updates `currentWeightKg` and the targets. Call it in the transaction of every weight write. */
export async function syncCurrentWeight(transaction: SqlExecutor, today: LocalDate): Promise<void> {
  const profile = await selectRequiredProfile(transaction);
  const latestEntry = await selectLatestWeightEntry(transaction);
  if (latestEntry === null || latestEntry.weightKg === profile.currentWeightKg) return;
  await saveProfile(transaction, { ...profile, currentWeightKg: latestEntry.weightKg }, today);
}
