import type { Page } from '@playwright/test';
import { addDays } from '../../src/domain/dates/localDate';
import {
  fillField,
  openScenario,
  openTab,
  startTouchDrag,
  swipeLeft,
  tapButton,
  tapRadio,
  test,
} from '../fixtures';
import { chooseCsvFile, getWeightChart } from '../weightSteps';
import { captureScreen, scrollToEnd } from './captureScreen';

/** One row a week, ending on `endDate`, without the weeks of a holiday. */
function createWeeklyRows(endDate: string) {
  return Array.from({ length: 16 }, (_, weekCount) => weekCount)
    .filter((weekCount) => weekCount !== 6 && weekCount !== 7)
    .map((weekCount) => {
      const weightKg = 69.6 + weekCount * 0.3 + Math.sin(weekCount * 2) * 0.35;
      return `${addDays(endDate, -7 * weekCount)},${weightKg.toFixed(1)}`;
    });
}

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('weight: progress, form and history', async ({ page }) => {
  await openScenario(page, 'three_months');
  await openTab(page, 'Progress');
  await captureScreen(page, 'weight-a1-progress');
  await tapRadio(page, '90 days');
  const endTouch = await startTouchDrag(getWeightChart(page), { x: 40, y: 0 });
  await captureScreen(page, 'weight-a2-dragging');
  await endTouch();
  await scrollToHeading(page, 'Calories');
  await captureScreen(page, 'weight-a3-changes-and-calories');
  await scrollToEnd(page);
  await captureScreen(page, 'weight-a4-recent');
  await tapButton(page, 'History');
  await swipeLeft(page.getByRole('button', { name: /kg Yesterday/ }));
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'weight-a5-history');
  await tapButton(page, /kg Today/);
  await captureScreen(page, 'weight-a6-edit');
  await tapButton(page, /^Date/);
  await captureScreen(page, 'weight-a7-calendar');
});

test('weight: first days, questions and the goal', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Progress');
  await captureScreen(page, 'weight-b1-one-entry');
  await tapButton(page, 'Add weight');
  await fillField(page, 'Weight', '7');
  await tapButton(page, 'Save');
  await captureScreen(page, 'weight-b2-field-error');
  await fillField(page, 'Weight', '70.6');
  await tapButton(page, 'Save');
  await page.getByText('Replace this weigh-in?').waitFor();
  await captureScreen(page, 'weight-b3-replace');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Date/);
  await page.getByRole('checkbox', { name: / 3 January/ }).tap();
  await tapButton(page, 'Save');
  await page.getByText(/kg saved/).waitFor();
  await captureScreen(page, 'weight-b4-two-entries');
  await scrollToHeading(page, 'Calories');
  await captureScreen(page, 'weight-b5-missing-figures');
  await tapButton(page, 'Add weight');
  await fillField(page, 'Weight', '61.9');
  await tapButton(page, 'Save');
  await page.getByText('Is 61.9 kg right?').waitFor();
  await captureScreen(page, 'weight-b6-large-change');
  await tapButton(page, 'Yes, save it');
  await tapButton(page, 'Replace');
  await page.getByText(/^61.9 kg saved/).waitFor();
  await captureScreen(page, 'weight-b7-goal-reached');
  await tapButton(page, 'Maintain 61.9 kg');
  await page.getByText(/^Your goal is now/).waitFor();
  await captureScreen(page, 'weight-b8-maintaining');
});

test('weight: import', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Progress');
  await tapButton(page, /^Import weights/);
  await captureScreen(page, 'weight-c1-import');
  await chooseCsvFile(page, ['Date,Steps', '2027-01-05,9000']);
  await captureScreen(page, 'weight-c2-import-refused');
  await chooseCsvFile(page, ['Date,Weight (kg)', '05/01/2026,0']);
  await tapRadio(page, 'Day first');
  await captureScreen(page, 'weight-c3-import-date-order');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'weight-c4-import-no-usable-rows');
  await tapButton(page, 'Choose another file');
  await chooseCsvFile(page, ['Date,Weight', ...createWeeklyRows('2027-01-08'), 'Average,71']);
  await tapRadio(page, 'Kilograms');
  await captureScreen(page, 'weight-c5-import-unit');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'weight-c6-import-preview');
  await tapRadio(page, '1 different');
  await page.getByRole('switch').tap();
  await captureScreen(page, 'weight-c7-import-conflicts');
  await tapButton(page, 'Import 14 weigh-ins');
  await page.getByText('14 weigh-ins imported').waitFor();
  await captureScreen(page, 'weight-c8-import-result');
  await tapButton(page, 'See my progress');
  await captureScreen(page, 'weight-d1-weekly-entries');
});

test('weight: no entries and only old entries', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Progress');
  await tapButton(page, /kg Today/);
  await tapButton(page, 'Delete weigh-in');
  await page.getByText(/deleted$/).waitFor();
  await scrollToHeading(page, 'Calories');
  await captureScreen(page, 'weight-d2-no-entries');
  await tapButton(page, /^Import weights/);
  await chooseCsvFile(page, ['Date,Weight (kg)', ...createWeeklyRows('2026-10-20')]);
  await tapButton(page, 'Import 14 weigh-ins');
  await tapButton(page, 'See my progress');
  await tapRadio(page, '30 days');
  await captureScreen(page, 'weight-d3-old-entries');
});

test('weight: ten years', async ({ page }) => {
  await openScenario(page, 'ten_years');
  await openTab(page, 'Progress');
  await tapRadio(page, '1 year');
  await captureScreen(page, 'weight-d4-one-year');
  await tapRadio(page, 'All');
  await page.getByRole('img', { name: /^Weight chart, \d+ Jan 2017/ }).waitFor();
  await captureScreen(page, 'weight-d5-ten-years');
});

test('weight: imperial', async ({ page }) => {
  await openScenario(page, 'imperial');
  await openTab(page, 'Progress');
  await captureScreen(page, 'weight-d6-imperial');
  await tapButton(page, 'Add weight');
  await captureScreen(page, 'weight-d7-add-imperial');
});
