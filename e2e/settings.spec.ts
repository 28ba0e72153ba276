import { expect } from '@playwright/test';
import { chooseExport, downloadExport } from './backupSteps';
import { openScenario, tapButton, test } from './fixtures';

test('an export survives deleting all data, a restore and a reload', async ({ page }) => {
  await openScenario(page, 'one_month');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Export first');
  const firstExport = await downloadExport(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Yes, delete all data');
  await tapButton(page, 'Delete everything');

  await tapButton(page, 'Restore from an export');
  await chooseExport(page, firstExport);
  await tapButton(page, 'Restore this export');
  await expect(page.getByText('Your data is restored')).toBeVisible();
  await page.reload();

  await tapButton(page, 'Settings');
  await tapButton(page, 'Export data, Last export: today');
  const secondExport = await downloadExport(page);
  // Today's step count follows the running clock.
  expect(JSON.parse(secondExport.buffer.toString())).toEqual({
    ...JSON.parse(firstExport.buffer.toString()),
    dailySteps: expect.any(Array),
  });
});
