import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './useServices';

/**
 * Returns the flag as the previous launch left it, and keeps it equal to `hasProfile`, which is
 * undefined until the database is open.
 */
export function useOnboardingFlag(hasProfile: boolean | undefined): boolean {
  const { onboardingFlag } = useServices();
  const flagQuery = useQuery({
    queryKey: ['device', 'onboardingFlag'],
    queryFn: () => onboardingFlag.readValue(),
  });

  useEffect(() => {
    if (hasProfile === undefined) return;
    onboardingFlag
      .writeValue(hasProfile)
      .catch((error: unknown) => console.warn('Writing the onboarding flag failed', error));
  }, [hasProfile, onboardingFlag]);

  return flagQuery.data === true;
}
