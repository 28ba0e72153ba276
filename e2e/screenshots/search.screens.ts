import { expect, type Page } from '@playwright/test';
import { fillField, openScenario, tapButton, tapRadio, test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function captureQuery(page: Page, query: string, expectedText: string, name: string) {
  await fillField(page, 'Search foods', query);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('search on the first day', async ({ page }) => {
  await openScenario(page, 'empty_day', '2027-01-08T08:20');
  await tapButton(page, 'Add food');
  await captureScreen(page, 'search-01-first-use');
  await tapButton(page, 'Recent');
  await captureScreen(page, 'search-02-recent-empty');
  await tapButton(page, 'Find a food');
  await captureQuery(page, '2 cups of', 'Now type the food', 'search-03-amount-only');
  await captureQuery(page, 'large orange juice', 'Choose an amount', 'search-04-missing-portion');
  await captureQuery(page, 'pizza 350 kcal', 'Calories only', 'search-05-quick-add');
  await captureQuery(page, 'Zwiebelkuchen', 'No foods found', 'search-06-no-match');
  await captureQuery(page, 'Nana’s lentil soup', 'Similar foods', 'search-07-similar');
  await captureQuery(page, '2 kg beef chuck eye', '2,000 g', 'search-08-long-names');
  await captureQuery(page, '2 eggs, 1 slice toast and a banana', 'Add all', 'search-09-review');
  await tapButton(page, 'Change the food for 2 eggs');
  await captureScreen(page, 'search-10-review-choices');
  await tapButton(page, /^Boiled egg,/);
  await captureQuery(
    page,
    '2 eggs, a jar of honey, 1 xyzzy',
    'Add 1 of 3',
    'search-11-review-gaps',
  );
});

test('search with a history', async ({ page }) => {
  await openScenario(page, 'three_months');
  await tapButton(page, 'Add food');
  await captureScreen(page, 'search-12-usual');
  await tapButton(page, 'Add to lunch');
  await captureScreen(page, 'search-13-meal-choice');
  await tapRadio(page, 'Breakfast');
  await fillField(page, 'Search foods', '2 eggs');
  await tapButton(page, 'Add Poached egg');
  await captureScreen(page, 'search-14-added');
  await tapButton(page, 'Done');
  await page
    .getByRole('button', { name: /Saturday/ })
    .or(page.getByRole('radio', { name: /Saturday/ }))
    .tap();
  await tapButton(page, 'Add food');
  await captureQuery(page, 'yog', 'All foods', 'search-15-planning');
  await tapButton(page, 'Recent');
  await captureScreen(page, 'search-16-recent');
});

test('search with a failing food source', async ({ page }) => {
  await openScenario(page, 'food_source_failure');
  await tapButton(page, 'Add food');
  await captureQuery(page, 'chilli', 'Your foods', 'search-17-unavailable');
});
