import { addDays, listDates } from '../../src/domain/dates/localDate';
import type { OnboardingAnswers } from '../../src/domain/profile/onboardingAnswers';
import { getToday } from '../../src/services/clock';
import type { StorageServices } from '../../src/services/services';
import { completeOnboarding } from '../../src/usecases/profile/completeOnboarding';
import { FakeClock } from '../fakes/FakeClock';
import { createRandomGenerator } from '../random';
import { SAMPLE_ANSWERS } from './sampleAnswers';
import { seedActivities } from './seedActivities';
import { seedDiary } from './seedDiary';
import { seedSteps } from './seedSteps';
import { seedWater } from './seedWater';
import { seedWeights } from './seedWeights';

const SEED_FUNCTIONS = [seedWeights, seedDiary, seedWater, seedActivities, seedSteps];

/** Fills an empty database with `dayCount` days of use that end today. */
export async function seedHistory(
  services: StorageServices,
  dayCount: number,
  answers: OnboardingAnswers = SAMPLE_ANSWERS,
): Promise<void> {
  const { database, clock, generateId } = services;
  const today = getToday(clock);
  const startDate = addDays(today, 1 - dayCount);
  const onboardingClock = new FakeClock(Date.parse(`${startDate}T07:00`));
  await completeOnboarding({ database, generateId, clock: onboardingClock }, answers);

  const dates = listDates(startDate, dayCount);
  const currentTime = clock.getTime();
  await database.runTransaction(async (transaction) => {
    for (const [index, seedRecords] of SEED_FUNCTIONS.entries()) {
      const generateRandom = createRandomGenerator(index + 1);
      await seedRecords({ transaction, dates, today, currentTime, generateId, generateRandom });
    }
  });
}
