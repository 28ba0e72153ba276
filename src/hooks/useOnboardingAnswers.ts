import type { PartialAnswers } from '../domain/profile/onboardingAnswers';
import { useOnboardingStore } from '../stores/onboardingStore';
import { useServices } from './useServices';

export function useOnboardingAnswers(): PartialAnswers {
  const { locale } = useServices();
  return { unit: locale.unitSystem, ...useOnboardingStore() };
}
