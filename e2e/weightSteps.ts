import type { Page } from '@playwright/test';
import { tapButton } from './fixtures';

/** Answers the import screen's file chooser with a file that holds `lines`. */
export async function chooseCsvFile(page: Page, lines: readonly string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a CSV file');
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'weights.csv', mimeType: 'text/csv', buffer });
}

export function getWeightChart(page: Page) {
  return page.getByRole('img', { name: /^Weight chart/ });
}
