import { expect } from '@playwright/test';
import { fillField, openScenario, openTab, swipeLeft, tapButton, tapRadio, test } from './fixtures';
import { openPortionPicker } from './foodSteps';
import { completeOnboarding } from './onboardingSteps';

test('a new user logs 2 large eggs, and they remain after a reload', async ({ page }) => {
  await openScenario(page, 'fresh_install');
  await completeOnboarding(page);
  await expect(page.getByRole('group', { name: '1,647 kcal left' })).toBeVisible();

  await tapButton(page, 'Add food');
  await openPortionPicker(page, 'boiled egg');
  await tapRadio(page, 'Large egg, 50 g');
  await tapRadio(page, '2');
  await tapRadio(page, 'Breakfast');
  await tapButton(page, 'Add to breakfast');
  await expect(page.getByRole('tab', { name: 'Diary', selected: true })).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByRole('group', { name: '1,492 kcal left' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('group', { name: '1,492 kcal left' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Boiled egg, 2 large eggs · Breakfast, 155 kcal' }),
  ).toBeVisible();
});

test('typing after a tap on Grams replaces the amount', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, 'Add food');
  await openPortionPicker(page, 'boiled egg');
  const quantityField = page.getByRole('textbox', { name: 'Quantity' });

  await tapRadio(page, /^Grams/);
  await expect(quantityField).toBeFocused();
  await expect(quantityField).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('137');

  await expect(page.getByRole('group', { name: /^212 kcal/ })).toBeVisible();
});

test('a corrected catalog food is logged with its new portion and values', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, 'Add food');
  await openPortionPicker(page, 'boiled egg');
  await tapRadio(page, '2');

  await tapButton(page, 'Edit food');
  await fillField(page, 'Calories', '150');
  await tapButton(page, 'Remove portion 1');
  await tapButton(page, 'Add a portion');
  await fillField(page, 'Portion 4 name', 'duck egg');
  await fillField(page, 'Portion 4 size', '70');
  await tapButton(page, 'Save food');
  await tapRadio(page, 'Duck egg, 70 g');
  await tapButton(page, 'Add to lunch');

  await expect(
    page.getByRole('button', { name: 'Boiled egg, 2 duck eggs · 140 g, 210 kcal' }),
  ).toBeVisible();
});

test('Quick add opens with the calorie field focused', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, 'Add food');

  await tapButton(page, 'Quick add');

  await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
});

test('a swipe deletes an own food', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Your foods');
  await tapButton(page, 'Create food');
  await fillField(page, 'Name', 'Lentil soup');
  await fillField(page, 'Calories', '72');
  await tapButton(page, 'Save food');

  await swipeLeft(page.getByRole('button', { name: /^Lentil soup/ }));

  await expect(page.getByText('No foods of your own yet')).toBeVisible();
});
