import type { Page } from '@playwright/test';
import { fillField } from './fixtures';

/** From Food Search, opens the first result whose text contains `foodName`. */
export async function openPortionPicker(page: Page, foodName: string) {
  await fillField(page, 'Search foods', foodName);
  await page.getByTestId('food-result').filter({ hasText: foodName }).first().tap();
}
