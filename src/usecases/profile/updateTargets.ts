import { selectRequiredProfile } from '../../database/profileRepository';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { dailyTargetsSchema } from '../../domain/nutrition/targets';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { saveProfile, saveTargets } from './saveProfile';

/** Applies `manualTargets` from today on. Null returns to automatic targets. */
export function updateTargets(
  { database, clock }: StorageServices,
  manualTargets: Nutrients | null,
): Promise<void> {
  const today = getToday(clock);
  return database.runTransaction(async (transaction) => {
    const profile = await selectRequiredProfile(transaction);
    await saveProfile(transaction, { ...profile, targetsManual: manualTargets !== null }, today);
    if (manualTargets === null) return;
    const targets = dailyTargetsSchema.parse({ ...manualTargets, effectiveDate: today });
    await saveTargets(transaction, targets, today);
  });
}
