import { expect } from '@playwright/test';
import { fillField, openScenario, openTab, swipeLeft, tapButton, tapRadio, test } from './fixtures';

test('water is logged, deleted by a swipe, restored, and kept across a reload', async ({
  page,
}) => {
  await openScenario(page, 'empty_day');
  await tapButton(page, '+250 ml of water');
  await openTab(page, 'Water');
  await tapButton(page, 'Custom amount');
  await fillField(page, 'Amount', '330');
  await tapButton(page, 'Add water');
  await expect(page.getByText('2 of 10 glasses · 1,870 ml to go')).toBeVisible();

  await swipeLeft(page.getByRole('group', { name: /^330 ml/ }));
  await expect(page.getByText('1 of 10 glasses · 2,200 ml to go')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(page.getByText('2 of 10 glasses · 1,870 ml to go')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Water: 580/2,450 ml' })).toBeVisible();
});

test('reminders are scheduled again after a reload', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await openTab(page, 'Water');
  await tapButton(page, 'Reminders');
  await page.getByRole('switch').tap();
  await tapRadio(page, '4 h');
  await tapButton(page, /^Start time/);
  await tapRadio(page, 'Hour 07');
  await tapRadio(page, 'Minute 30');
  await tapButton(page, 'Done');
  await expect(page.getByText('4 reminders a day, next at 15:30')).toBeVisible();

  await page.reload();
  await page.getByRole('tablist').waitFor();

  await expect
    .poll(() =>
      page.evaluate(() => previewServices.reminderScheduler.listTriggerTimes('2027-01-09')),
    )
    .toEqual(['07:30', '11:30', '15:30', '19:30']);
});
