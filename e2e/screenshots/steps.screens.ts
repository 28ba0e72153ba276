import type { Page } from '@playwright/test';
import type { StepAccess } from '../../src/services/stepCounter';
import { openScenario, openTab, test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function captureStepCards(page: Page, stateName: string) {
  await openTab(page, 'Today');
  await page
    .getByRole('button', { name: /^Steps/ })
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `steps-${stateName}-today`);
  await openTab(page, 'Activity');
  await captureScreen(page, `steps-${stateName}-week`);
}

function setStepAccess(page: Page, access: StepAccess) {
  return page.evaluate((nextAccess) => {
    previewServices.stepCounter.setAccess(nextAccess);
    previewServices.operatingSystem.emitForeground();
  }, access);
}

test('step cards in every state', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await captureStepCards(page, '1-first-use');
  await setStepAccess(page, 'denied');
  await captureStepCards(page, '2-denied');
  await setStepAccess(page, 'unavailable');
  await captureStepCards(page, '3-unavailable');

  await page.evaluate(() => (previewServices.stepCounter.hasReadFailure = true));
  await setStepAccess(page, 'history');
  await captureStepCards(page, '4-read-failure');
  await page.evaluate(() => (previewServices.stepCounter.hasReadFailure = false));

  await setStepAccess(page, 'live');
  await page.getByText('Count your whole day').waitFor();
  await page.evaluate(() => previewServices.stepCounter.emitSteps(412));
  await captureStepCards(page, '5-live');
  await setStepAccess(page, 'history');
  await page.getByText('steps today').waitFor();
  await captureStepCards(page, '6-history');
});
