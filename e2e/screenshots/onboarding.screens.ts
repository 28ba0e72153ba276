import { fillField, openScenario, tapButton, tapRadio, test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('onboarding screens', async ({ page }) => {
  await openScenario(page, 'fresh_install');
  await captureScreen(page, 'onboarding-1-welcome');
  await tapButton(page, 'Get started');
  await tapRadio(page, 'Female');
  await captureScreen(page, 'onboarding-2-sex');
  await tapButton(page, 'Continue');
  await fillField(page, 'Birth year', '2020');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'onboarding-3-birth-year-error');
  await fillField(page, 'Birth year', '1990');
  await tapButton(page, 'Continue');
  await fillField(page, 'Height', '165');
  await tapRadio(page, 'Imperial');
  await captureScreen(page, 'onboarding-4-height-imperial');
  await tapRadio(page, 'Metric');
  await tapButton(page, 'Continue');
  await fillField(page, 'Current weight', '70');
  await captureScreen(page, 'onboarding-5-weight');
  await tapButton(page, 'Continue');
  await fillField(page, 'Goal weight', '48');
  await captureScreen(page, 'onboarding-6-goal-caution');
  await fillField(page, 'Goal weight', '62');
  await tapButton(page, 'Continue');
  await tapRadio(page, 'Moderately active');
  await captureScreen(page, 'onboarding-7-activity');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'onboarding-8-plan');
  await tapButton(page, 'Start tracking');
  await page.getByRole('tablist').waitFor();
  await captureScreen(page, 'onboarding-9-first-day');
});

test('database error screen', async ({ page }) => {
  await openScenario(page, 'database_failure');
  await captureScreen(page, 'app-database-error');
});
