import { selectRequiredProfile } from '../../database/profileRepository';
import { createGoal } from '../../domain/profile/goal';
import { profileSchema, type Profile } from '../../domain/profile/profile';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { saveProfile } from './saveProfile';

export type ProfileChanges = Partial<
  Omit<Profile, 'id' | 'createdAt' | 'currentWeightKg' | 'goalDirection' | 'goalSetDate'>
>;

/** Applies `changes`. A different `goalWeightKg` starts a new goal today. */
export function updateProfile(services: StorageServices, changes: ProfileChanges): Promise<void> {
  const today = getToday(services.clock);
  return services.database.runTransaction(async (transaction) => {
    const storedProfile = await selectRequiredProfile(transaction);
    const profile = profileSchema.parse({ ...storedProfile, ...changes });
    const newGoal =
      profile.goalWeightKg === storedProfile.goalWeightKg ? null : createGoal(profile, today);
    await saveProfile(transaction, { ...profile, ...newGoal }, today);
  });
}
