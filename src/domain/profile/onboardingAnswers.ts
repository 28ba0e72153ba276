import type { z } from 'zod';
import { profileSchema } from './profile';

export const onboardingAnswersSchema = profileSchema.pick({
  sex: true,
  birthYear: true,
  heightCm: true,
  currentWeightKg: true,
  goalWeightKg: true,
  activityLevel: true,
  unit: true,
});
export type OnboardingAnswers = z.infer<typeof onboardingAnswersSchema>;

/** The answers so far. `unit` starts as that of the device locale. */
export type PartialAnswers = Partial<OnboardingAnswers> & Pick<OnboardingAnswers, 'unit'>;
