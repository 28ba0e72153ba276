import { randomUUID } from 'node:crypto';
import { FakeClock } from '../dev/fakes/FakeClock';
import { SAMPLE_ANSWERS } from '../dev/scenarios/sampleAnswers';
import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import type { StorageServices } from '../src/services/services';
import { completeOnboarding } from '../src/usecases/profile/completeOnboarding';
import { createTestDatabase } from './createTestDatabase';

/** A Saturday. */
export const TEST_DATE = '2027-01-09';

/** An empty database, and a clock fixed at 08:30 local time on `TEST_DATE`. */
export function createStorageServices(): StorageServices & { clock: FakeClock } {
  return {
    database: createTestDatabase(),
    clock: new FakeClock(Date.parse(`${TEST_DATE}T08:30`)),
    generateId: () => randomUUID(),
  };
}

/** Onboards a female born in 1990: 165 cm, 70 kg, goal 62 kg, moderate activity, metric. */
export async function seedProfile<Services extends StorageServices>(
  services: Services,
  answers: Partial<OnboardingAnswers> = {},
): Promise<Services> {
  await completeOnboarding(services, { ...SAMPLE_ANSWERS, ...answers });
  return services;
}
