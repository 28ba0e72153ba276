import type { OnboardingAnswers } from '../domain/profile/onboardingAnswers';
import { createStore } from './createStore';

export const useOnboardingStore = createStore<Partial<OnboardingAnswers>>({});
