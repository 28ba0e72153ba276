import type { Page } from '@playwright/test';
import { chooseExport, downloadExport } from '../backupSteps';
import { fillField, openScenario, openTab, tapButton, tapRadio, test } from '../fixtures';
import { captureScreen, scrollToEnd } from './captureScreen';

/** Holds the database's mutex, so that an operation stays in progress. Returns its release. */
async function lockDatabase(page: Page) {
  const lock = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    void previewServices.database.runTransaction(() => promise);
    return { resolve };
  });
  return () => lock.evaluate(({ resolve }) => resolve());
}

test('settings screens', async ({ page }) => {
  await openScenario(page, 'empty_day');
  await page.getByText('kcal left').waitFor();
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings-1-top');
  await tapButton(page, /^Goal weight/);
  await captureScreen(page, 'settings-3-goal-weight');
  await tapButton(page, 'Back');
  await tapButton(page, /^Daily targets/);
  await captureScreen(page, 'settings-4-targets-automatic');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-5-targets-automatic-end');
  await tapRadio(page, 'Manual');
  await fillField(page, 'Protein', '150');
  await captureScreen(page, 'settings-6-targets-manual');
  await fillField(page, 'Calories', '900');
  await fillField(page, 'Fat', '');
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-7-targets-error');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await tapButton(page, /^About/);
  await captureScreen(page, 'settings-8-about');
  await tapButton(page, 'Back');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-2-end');
  await tapButton(page, 'Privacy');
  await captureScreen(page, 'settings-9-privacy');
  await scrollToEnd(page);
  await captureScreen(page, 'settings-9-privacy-end');
});

test('export, restore and deletion screens', async ({ page }) => {
  await openScenario(page, 'three_months');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Export data/);
  await captureScreen(page, 'settings-data-0-export');
  const file = await downloadExport(page);
  await captureScreen(page, 'settings-data-1-export-ready');
  await tapButton(page, 'Back');

  await tapButton(page, 'Delete all data');
  await captureScreen(page, 'settings-data-2-delete');
  await tapButton(page, 'Yes, delete all data');
  await captureScreen(page, 'settings-data-3-delete-confirmation');
  await tapButton(page, 'Keep my data');
  await tapButton(page, 'Back');

  await tapButton(page, 'Restore from an export');
  await captureScreen(page, 'settings-data-4-restore');
  await chooseExport(page, { ...file, buffer: file.buffer.subarray(0, 5000) });
  await page.getByText('This file is incomplete').waitFor();
  await captureScreen(page, 'settings-data-5-restore-truncated');
  await chooseExport(page, file);
  await page.getByText('Ready to restore').waitFor();
  await captureScreen(page, 'settings-data-6-restore-summary');
  await tapButton(page, 'Restore this export');
  const releaseDatabase = await lockDatabase(page);
  await tapButton(page, 'Replace my data');
  await captureScreen(page, 'settings-data-7-restore-progress');
  await releaseDatabase();
  await page.getByText('Your data is restored').waitFor();
  await captureScreen(page, 'settings-data-8-restored');
  await page.getByText('Your data is restored').waitFor({ state: 'hidden' });

  await openTab(page, 'Activity');
  await tapButton(page, 'Start run');
  await tapButton(page, 'Minimise');
  await openTab(page, 'Today');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Restore from an export');
  await page.getByText('Finish your run or walk first').waitFor();
  await captureScreen(page, 'settings-data-9-restore-recording');
});
