import { selectRequiredProfile } from '../../database/profileRepository';
import { createGoal } from '../../domain/profile/goal';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { saveProfile } from '../profile/saveProfile';

/** Starts a goal to keep the current weight, also when that weight equals the previous goal. */
export function maintainCurrentWeight({ database, clock }: StorageServices): Promise<void> {
  const today = getToday(clock);
  return database.runTransaction(async (transaction) => {
    const profile = await selectRequiredProfile(transaction);
    const goal = createGoal({ ...profile, goalWeightKg: profile.currentWeightKg }, today);
    await saveProfile(transaction, { ...profile, ...goal }, today);
  });
}
