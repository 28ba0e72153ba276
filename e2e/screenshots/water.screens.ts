import type { Page } from '@playwright/test';
import { fillField, openScenario, openTab, tapButton, tapRadio, test } from '../fixtures';
import { captureScreen, scrollToEnd } from './captureScreen';

async function saveGoal(page: Page, goalText: string) {
  await tapButton(page, 'Edit water goal');
  await fillField(page, 'Daily goal', goalText);
  await tapButton(page, 'Save goal');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function pickEndHour(page: Page, hourLabel: string) {
  await tapButton(page, /^End time/);
  await tapRadio(page, `Hour ${hourLabel}`);
  await tapButton(page, 'Done');
}

test('water screens with a history', async ({ page }) => {
  await openScenario(page, 'one_month');
  await openTab(page, 'Water');
  await captureScreen(page, 'water-01-day');
  await tapButton(page, 'Custom amount');
  await tapRadio(page, '330 ml');
  await captureScreen(page, 'water-02-custom-amount');
  await fillField(page, 'Amount', '5000');
  await tapButton(page, 'Add water');
  await captureScreen(page, 'water-03-custom-amount-error');
  await fillField(page, 'Amount', '120');
  await tapButton(page, 'Add water');
  await tapButton(page, 'Edit water goal');
  await captureScreen(page, 'water-04-goal');
  await tapButton(page, 'Close');
  await saveGoal(page, '6000');
  await captureScreen(page, 'water-05-goal-6000');
  await saveGoal(page, '500');
  await captureScreen(page, 'water-06-over-goal-500');
  await saveGoal(page, '2450');
  await scrollToEnd(page);
  await captureScreen(page, 'water-07-week');
});

test('water and reminder screens on first use', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Water');
  await captureScreen(page, 'water-08-empty');
  await tapButton(page, 'Reminders');
  await captureScreen(page, 'water-reminders-1-off');
  await page.getByRole('switch').tap();
  await page.getByText(/, next at /).waitFor();
  await captureScreen(page, 'water-reminders-2-on');
  await tapButton(page, /^End time/);
  await captureScreen(page, 'water-reminders-3-time-picker');
  await tapButton(page, 'Close');
  await pickEndHour(page, '09');
  await scrollToEnd(page);
  await captureScreen(page, 'water-reminders-4-equal-times');
  await pickEndHour(page, '02');
  await tapRadio(page, '30 min');
  await page.getByText(/^35 reminders/).waitFor();
  await captureScreen(page, 'water-reminders-5-overnight');
  await tapButton(page, 'Back');
  await saveGoal(page, '2000');
  await tapButton(page, 'Custom amount');
  await fillField(page, 'Amount', '2000');
  await tapButton(page, 'Add water');
  await page.getByText('Goal reached').waitFor();
  await captureScreen(page, 'water-09-goal-reached');
});

test('water screens without the notification permission', async ({ page }) => {
  await openScenario(page, 'permissions_denied');
  await openTab(page, 'Water');
  await tapButton(page, 'Reminders');
  await page.getByRole('switch').tap();
  await page.getByRole('switch', { checked: true }).waitFor();
  await captureScreen(page, 'water-reminders-6-denied');
  await tapButton(page, 'Back');
  await captureScreen(page, 'water-10-notifications-off');
});

test('water screens in imperial units', async ({ page }) => {
  await openScenario(page, 'imperial');
  await openTab(page, 'Water');
  await captureScreen(page, 'water-11-imperial');
  await openTab(page, 'Today');
  await page.getByLabel(/^Thursday.* 7 January/).tap();
  await tapButton(page, '+8 fl oz of water');
  await page.getByText(/^8 fl oz added/).waitFor();
  await captureScreen(page, 'water-12-today-card');
  await tapButton(page, /^Water: /);
  await captureScreen(page, 'water-13-past-day');
});
