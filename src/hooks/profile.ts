import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { selectProfile } from '../database/profileRepository';
import type { OnboardingAnswers } from '../domain/profile/onboardingAnswers';
import type { Profile } from '../domain/profile/profile';
import { DISPLAY_UNITS, type DisplayUnits } from '../domain/units/units';
import { completeOnboarding } from '../usecases/profile/completeOnboarding';
import { updateProfile, type ProfileChanges } from '../usecases/profile/updateProfile';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';
import { useWrite, type Write } from './useWrite';

/** `useProfile` is available on every screen after onboarding. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

export function useProfileQuery(): UseQueryResult<Profile | null> {
  const { database } = useServices();
  return useQuery({ queryKey: ['profile'], queryFn: () => selectProfile(database) });
}

export function useDisplayUnits(): DisplayUnits {
  return DISPLAY_UNITS[useProfile().unit];
}

export function useCompleteOnboarding(): Write<OnboardingAnswers> {
  return useWrite(completeOnboarding, ['profile', 'weights', 'daySummaries']);
}

export function useUpdateProfile(): Write<ProfileChanges> {
  return useWrite(updateProfile, ['profile', 'daySummaries']);
}
