import type { Profile } from './profile';

export type OnboardingAnswers = Pick<
  Profile,
  'sex' | 'birthYear' | 'heightCm' | 'currentWeightKg' | 'goalWeightKg' | 'activityLevel' | 'unit'
>;
