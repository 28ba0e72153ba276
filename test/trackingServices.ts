import { selectRecording } from '../src/database/recordingRepository';
import { selectTrackPoints } from '../src/database/trackPointRepository';
import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import { seedProfile } from './createStorageServices';
import { createTestServices, type TestServices } from './createTestServices';
import { createFix } from './sampleFixes';

/** An onboarded user with every permission. Fixes come only from the test. */
export function createTrackingServices(answers: Partial<OnboardingAnswers> = {}) {
  const services = createTestServices('granted');
  services.locationTracker.isPlaybackAutomatic = false;
  return seedProfile(services, answers);
}

/** Advances the clock by `durationSec`, and delivers a fix a second of steady travel eastwards. */
export function travelEast(
  { clock, locationTracker }: TestServices,
  { startM = 0, distanceM = 500, durationSec = 360, accuracyM = 5 } = {},
) {
  const startSec = clock.getTime() / 1000;
  clock.advanceTime(durationSec * 1000);
  return locationTracker.emitFixes(
    Array.from({ length: durationSec + 1 }, (_, second) =>
      createFix(startSec + second, startM + (distanceM * second) / durationSec, { accuracyM }),
    ),
  );
}

export async function selectRecordedPoints({ database }: TestServices) {
  const recording = await selectRecording(database);
  return selectTrackPoints(database, recording!.activityId);
}
