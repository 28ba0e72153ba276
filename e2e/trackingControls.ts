import type { Page } from '@playwright/test';
import type { FakeLocationTracker } from '../dev/fakes/FakeLocationTracker';

/** Plays `durationSec` of the generated route at once. */
export async function fastForward(page: Page, durationSec: number) {
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await page.evaluate(
    (seconds) => previewServices.locationTracker.fastForward(seconds),
    durationSec,
  );
}

/** Changes the fake tracker, as a visit to the system settings would. */
export function configureTracker(
  page: Page,
  settings: Partial<Pick<FakeLocationTracker, 'permission' | 'signal'>>,
) {
  return page.evaluate((values) => {
    Object.assign(previewServices.locationTracker, values);
    previewServices.operatingSystem.emitForeground();
  }, settings);
}
