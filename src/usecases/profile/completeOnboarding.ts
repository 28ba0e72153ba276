import { selectProfile } from '../../database/profileRepository';
import { upsertWeightEntries } from '../../database/weightRepository';
import { createGoal } from '../../domain/profile/goal';
import type { OnboardingAnswers } from '../../domain/profile/onboardingAnswers';
import { calculateDefaultWaterGoalMl, profileSchema } from '../../domain/profile/profile';
import { getToday } from '../../services/clock';
import type { StorageServices } from '../../services/services';
import { saveProfile } from './saveProfile';

/** Stores the profile, its targets and the first weight in one transaction. */
export function completeOnboarding(
  { database, clock, generateId }: StorageServices,
  answers: OnboardingAnswers,
): Promise<void> {
  const today = getToday(clock);
  return database.runTransaction(async (transaction) => {
    const storedProfile = await selectProfile(transaction);
    const profile = profileSchema.parse({
      ...answers,
      ...createGoal(answers, today),
      id: storedProfile?.id ?? generateId(),
      targetsManual: false,
      waterGoalMl: calculateDefaultWaterGoalMl(answers.currentWeightKg, answers.unit),
      createdAt: clock.getTime(),
    });
    await saveProfile(transaction, profile, today);
    await upsertWeightEntries(transaction, [
      { id: generateId(), date: today, weightKg: answers.currentWeightKg },
    ]);
  });
}
