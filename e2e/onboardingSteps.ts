import type { Page } from '@playwright/test';
import { fillField, tapButton, tapRadio } from './fixtures';

const TYPED_ANSWERS = {
  'Birth year': '1990',
  Height: '165',
  'Current weight': '70',
  'Goal weight': '62',
};

/** Call it on the welcome screen. In 2027, these answers give a target of 1647 kcal. */
export async function completeOnboarding(page: Page) {
  await tapButton(page, 'Get started');
  await tapRadio(page, 'Female');
  await tapButton(page, 'Continue');
  for (const [name, text] of Object.entries(TYPED_ANSWERS)) {
    await fillField(page, name, text);
    await tapButton(page, 'Continue');
  }
  await tapRadio(page, 'Moderately active');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Start tracking');
}
