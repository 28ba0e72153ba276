import { expect } from '@playwright/test';
import { openScenario, openTab, tapButton, test } from './fixtures';
import { scrollToEnd } from './screenshots/captureScreen';
import { fastForward } from './trackingControls';

test('a run records by itself, survives a reload and is saved', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Activity');
  await tapButton(page, 'Count steps');
  await tapButton(page, 'Start run');
  await tapButton(page, 'Continue');
  await expect(page.getByRole('group', { name: /^Distance: 0\.0[1-9]/ })).toBeVisible();
  await fastForward(page, 480);

  await page.reload();
  await expect(page.getByText('Resume or finish your run?')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Distance: 1\./ })).toBeVisible();
  await tapButton(page, 'Finish');
  await expect(page.getByText(/^1,\d{3} steps$/)).toBeVisible();
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Afternoon run, Today · [89]:/ })).toBeVisible();
});

test('scrolling the history loads the oldest week', async ({ page }) => {
  await openScenario(page, 'three_months');
  await openTab(page, 'Activity');

  await expect(async () => {
    await scrollToEnd(page);
    expect(await page.getByRole('heading', { name: /^12 Oct/ }).count()).toBe(1);
  }).toPass({ timeout: 30_000 });
});
