import { expect, type Page } from '@playwright/test';
import { chooseExport, downloadExport } from './backupSteps';
import { fillField, openScenario, openTab, tapButton, test } from './fixtures';
import { completeOnboarding } from './onboardingSteps';
import { fastForward } from './trackingControls';

const RUN_DURATION_SEC = 600;

async function logFood(page: Page) {
  await openTab(page, 'Diary');
  await tapButton(page, 'Add to lunch');
  await fillField(page, 'Search foods', '2 boiled eggs');
  await tapButton(page, 'Add Boiled egg');
  await tapButton(page, 'Done');
}

async function logWater(page: Page) {
  await openTab(page, 'Water');
  await tapButton(page, '+250 ml');
}

/** Returns the kcal in the history row. They vary, because the clock also runs between taps. */
async function recordRun(page: Page): Promise<number> {
  await openTab(page, 'Activity');
  await tapButton(page, 'Start run');
  await tapButton(page, 'Continue');
  await fastForward(page, RUN_DURATION_SEC);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Save');
  const rowText = await page.getByRole('button', { name: /^Afternoon run/ }).innerText();
  return Number(rowText.match(/(\d+)\skcal/)?.[1]);
}

async function replaceWeight(page: Page) {
  await openTab(page, 'Progress');
  await tapButton(page, 'Add weight');
  await fillField(page, 'Weight', '69');
  await tapButton(page, 'Save');
  await tapButton(page, 'Replace');
}

async function expectTodayTotals(page: Page, exerciseKcal: number) {
  await expect(page.getByRole('group', { name: 'Target: 1,632 kcal' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Food: 155 kcal' })).toBeVisible();
  await expect(page.getByRole('group', { name: `Exercise: ${exerciseKcal} kcal` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Water: 250/2,450 ml' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Weight/ })).toContainText('69.0 kg');
}

async function exportDeleteAndRestoreData(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Export data/);
  const exportFile = await downloadExport(page);
  await tapButton(page, 'Back');

  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Yes, delete all data');
  await tapButton(page, 'Delete everything');
  await page.getByRole('button', { name: 'Get started' }).waitFor();

  await tapButton(page, 'Restore from an export');
  await chooseExport(page, exportFile);
  await tapButton(page, 'Restore this export');
}

test('a first day, from onboarding to a restore, requests only the origin of the preview', async ({
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set<string>();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await openScenario(page, 'fresh_install');
  await completeOnboarding(page);
  await logFood(page);
  await logWater(page);
  const exerciseKcal = await recordRun(page);
  await replaceWeight(page);
  await openTab(page, 'Today');
  await expectTodayTotals(page, exerciseKcal);

  await exportDeleteAndRestoreData(page);
  await expectTodayTotals(page, exerciseKcal);

  expect([...requestOrigins]).toEqual([baseURL]);
});
