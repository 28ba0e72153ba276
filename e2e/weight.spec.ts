import { expect } from '@playwright/test';
import { openScenario, openTab, startTouchDrag, swipeLeft, tapButton, test } from './fixtures';
import { getWeightChart } from './weightSteps';

/** A moving release is a fling, after which Chromium sends no click for the next tap. */
const RELEASE_DELAY_MS = 300;

test('a weight set with the ruler is saved and survives a reload', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, 'Add weight');
  const weightField = page.getByRole('textbox', { name: 'Weight' });

  const endTouch = await startTouchDrag(page.getByRole('slider'), { x: 100, y: 0 });
  await expect(weightField).toHaveValue(/^69\.[23]$/);
  await page.waitForTimeout(RELEASE_DELAY_MS);
  const expectedText = `${await weightField.inputValue()} kg`;
  await endTouch();
  await tapButton(page, 'Save');
  await tapButton(page, 'Replace');
  await page.getByText(`${expectedText} saved`).waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Weight/ })).toContainText(expectedText);
});

test('a horizontal drag on the chart shows a day until the touch ends', async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Progress');
  const dayCaption = page.getByText(/Dec 2026 · weighed \d\d\.\d kg$/);

  const endTouch = await startTouchDrag(getWeightChart(page), { x: -60, y: 0 });
  await expect(dayCaption).toBeVisible();
  await endTouch();

  await expect(dayCaption).toBeHidden();
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Progress');

  const endTouch = await startTouchDrag(getWeightChart(page), { x: 0, y: -250 });
  await endTouch();

  await expect(page.getByRole('group', { name: /^7-day average/ })).not.toBeInViewport();
});

test('a swipe deletes a weigh-in and Undo restores it', async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Progress');
  await tapButton(page, 'History');
  const todayRow = page.getByRole('button', { name: /kg Today/ });

  await swipeLeft(todayRow);
  await expect(todayRow).toBeHidden();
  await tapButton(page, 'Undo');

  await expect(todayRow).toBeInViewport({ ratio: 1 });
});
