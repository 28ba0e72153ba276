import { expect, type Page } from '@playwright/test';
import type { Meal } from '../src/domain/diary/meal';
import {
  fillField,
  openScenario,
  openTab,
  startTouchDrag,
  swipeLeft,
  tapButton,
  tapRadio,
  test,
} from './fixtures';

function getEntryRows(page: Page, meal: Meal) {
  return page.getByTestId(`meal-section-${meal}`).getByTestId('diary-entry');
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Diary');
  await getEntryRows(page, 'breakfast').first().waitFor();
});

test('a swipe deletes an entry, and Undo restores it at its index', async ({ page }) => {
  const rows = getEntryRows(page, 'breakfast');
  const expectedTexts = await rows.allTextContents();

  await swipeLeft(rows.first());
  await expect(rows).toHaveText(expectedTexts.slice(1));
  await tapButton(page, 'Undo');

  await expect(rows).toHaveText(expectedTexts);
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});

test('a meal card shrinks by the height of a deleted row', async ({ page }) => {
  const card = page.getByTestId('meal-section-breakfast');
  const [firstBox, secondBox] = await Promise.all(
    [0, 1].map((index) => getEntryRows(page, 'breakfast').nth(index).boundingBox()),
  );
  const expectedHeight = (await card.boundingBox())!.height - (secondBox!.y - firstBox!.y);

  await swipeLeft(getEntryRows(page, 'breakfast').first());

  await expect(card).toHaveJSProperty('offsetHeight', expectedHeight);
});

test('a swipe to the right on the week strip opens the previous week', async ({ page }) => {
  const endTouch = await startTouchDrag(page.getByRole('radiogroup', { name: 'Day' }), {
    x: 130,
    y: 0,
  });
  await endTouch();

  await expect(page.getByRole('heading', { name: 'Fri 1 Jan' })).toBeVisible();
});

test('a saved meal persists across a reload and is planned for tomorrow', async ({ page }) => {
  const expectedRowCount = await getEntryRows(page, 'breakfast').count();
  await tapButton(page, 'Breakfast options');
  await tapButton(page, /^Save as a meal/);
  await fillField(page, 'Meal name', 'Early start');
  await tapButton(page, 'Save');
  await page.getByText('Early start is in your saved meals').waitFor();

  await page.reload();
  await openTab(page, 'Diary');
  await tapRadio(page, /^Saturday/);
  await tapButton(page, 'Day options');
  await tapButton(page, /^Saved meals/);
  await tapRadio(page, 'Breakfast');
  await tapButton(page, 'Log Early start');

  const markButtons = getEntryRows(page, 'breakfast').getByRole('button', { name: 'Mark eaten' });
  await expect(markButtons).toHaveCount(expectedRowCount);
  await expect(markButtons.first()).toBeVisible();
});
