import type { OnboardingAnswers } from '../../src/domain/profile/onboardingAnswers';

export const SAMPLE_ANSWERS: OnboardingAnswers = {
  sex: 'female',
  birthYear: 1990,
  heightCm: 165,
  currentWeightKg: 70,
  goalWeightKg: 62,
  activityLevel: 'moderate',
  unit: 'metric',
};
