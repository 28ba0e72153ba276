import { selectProfile } from '../../database/profileRepository';
import { selectTargets } from '../../database/targetsRepository';
import { calculateTargets } from '../../domain/nutrition/targets';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { saveTargets } from './saveProfile';

/** Recalculates automatic targets, which change with age. Resolves to whether they changed. */
export function refreshTargets({ database, clock }: StorageServices): Promise<boolean> {
  const today = getToday(clock);
  return database.runTransaction(async (transaction) => {
    const profile = await selectProfile(transaction);
    if (profile === null || profile.targetsManual) return false;
    const targets = calculateTargets(profile, today);
    const storedTargets = await selectTargets(transaction, today);
    if (targets.kcal === storedTargets.kcal) return false;
    await saveTargets(transaction, targets, today);
    return true;
  });
}
