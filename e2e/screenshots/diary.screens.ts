import type { Page } from '@playwright/test';
import {
  fillField,
  openScenario,
  openTab,
  swipeLeft,
  tapButton,
  tapRadio,
  test,
} from '../fixtures';
import { captureScreen, scrollToEnd } from './captureScreen';

const LONG_NAME = 'Granny’s slow-roasted lamb shoulder with rosemary and garlic';

function tapCalendarDate(page: Page, name: RegExp) {
  return page.getByRole('checkbox', { name }).tap();
}

/** Runs in the page. */
function multiplyNutrients(factor: number) {
  return previewServices.database.runStatement(
    `UPDATE diaryEntry
     SET kcal = kcal * ?1, proteinG = proteinG * ?1, carbG = carbG * ?1, fatG = fatG * ?1`,
    [factor],
  );
}

/** Runs in the page. */
function renameBreakfastEntries(foodName: string) {
  return previewServices.database.runStatement(
    `UPDATE diaryEntry SET foodName = ? WHERE meal = 'breakfast'`,
    [foodName],
  );
}

async function reloadToday(page: Page) {
  await page.reload();
  await page.getByTestId('diary-entry').first().waitFor();
}

test('Today screens', async ({ page }) => {
  await openScenario(page, 'one_month');
  await captureScreen(page, 'today-1-filled');
  await scrollToEnd(page);
  await captureScreen(page, 'today-2-entries');
  await tapRadio(page, /Thursday/);
  await page.getByText('Logged yesterday').waitFor();
  await captureScreen(page, 'today-3-another-day');

  await page.evaluate(multiplyNutrients, 2.25);
  await reloadToday(page);
  await captureScreen(page, 'today-4-over-target');

  await page.evaluate(multiplyNutrients, 7);
  await page.evaluate(renameBreakfastEntries, LONG_NAME);
  await reloadToday(page);
  await captureScreen(page, 'today-5-large-numbers');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-long-names');
});

test('empty Today and Diary screens', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await captureScreen(page, 'today-6-empty');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-empty');
  await tapButton(page, 'Day options');
  await tapButton(page, /^Saved meals/);
  await captureScreen(page, 'diary-saved-meals-empty');
});

test('Diary screens', async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-1-filled');
  await scrollToEnd(page);
  await captureScreen(page, 'diary-2-planned');

  const firstRow = page.getByTestId('meal-section-breakfast').getByTestId('diary-entry').first();
  const rowText = await firstRow.textContent();
  await swipeLeft(firstRow);
  await captureScreen(page, 'diary-3-undo');
  await tapButton(page, 'Undo');
  await firstRow.filter({ hasText: rowText! }).waitFor();
  await captureScreen(page, 'diary-3-undone');

  await tapButton(page, 'Lunch options');
  await captureScreen(page, 'diary-4-meal-menu');
  await tapButton(page, /^Copy lunch/);
  await tapCalendarDate(page, / 11 January/);
  await tapCalendarDate(page, / 13 January/);
  await captureScreen(page, 'diary-5-copy');
  await tapButton(page, 'Copy to 2 days');
  await tapButton(page, 'Calendar');
  await captureScreen(page, 'diary-6-calendar');
  await tapCalendarDate(page, / 13 January/);
  await page.getByText('Mark lunch eaten').waitFor();
  await captureScreen(page, 'diary-7-future-day');

  await tapButton(page, 'Lunch options');
  await tapButton(page, /^Save as a meal/);
  await tapButton(page, 'Save');
  await captureScreen(page, 'diary-save-meal-error');
  await fillField(page, 'Meal name', 'Office lunch');
  await tapButton(page, 'Save');
  await tapButton(page, 'Day options');
  await captureScreen(page, 'diary-8-day-menu');
  await tapButton(page, /^Saved meals/);
  await captureScreen(page, 'diary-saved-meals');
});
