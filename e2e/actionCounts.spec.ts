import { expect, type Page } from '@playwright/test';
import { fillField, openScenario, tapButton, test } from './fixtures';

const BREAKFAST_TIME = '2027-01-08T08:00';

/** Counts the taps and typed fields that the page receives from now on. */
async function startCountingActions(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const actions = { tapCount: 0, typedFields: new Set<EventTarget | null>() };
    document.addEventListener('touchend', () => actions.tapCount++, true);
    document.addEventListener('input', (event) => actions.typedFields.add(event.target), true);
    return actions;
  });
  return () => counter.evaluate(({ tapCount, typedFields }) => tapCount + typedFields.size);
}

/** Types on the keyboard, so the field must have received the focus without a tap. */
async function typeQuery(page: Page, text: string) {
  await expect(page.getByRole('textbox', { name: 'Search foods' })).toBeFocused();
  await page.keyboard.type(text);
}

async function expectStoredEntries(page: Page, expectedEntries: [string, number][]) {
  const readEntries = () =>
    page.evaluate(() =>
      previewServices.database.selectRows(
        'SELECT foodName, round(kcal) AS kcal FROM diaryEntry ORDER BY createdAt',
      ),
    );
  await expect
    .poll(readEntries)
    .toEqual(expectedEntries.map(([foodName, kcal]) => ({ foodName, kcal })));
}

async function logFoodAndReturn(page: Page, query: string, foodName: string) {
  await tapButton(page, 'Add food');
  await fillField(page, 'Search foods', query);
  await tapButton(page, `Add ${foodName}`);
  await tapButton(page, 'Done');
}

test.beforeEach(({ page }) => openScenario(page, 'empty_day', BREAKFAST_TIME));

test('two new foods, by portion and by grams, take 3 actions', async ({ page }) => {
  const getActionCount = await startCountingActions(page);

  await tapButton(page, 'Add food');
  await typeQuery(page, '2 boiled eggs and 137g chicken breast');
  await tapButton(page, /^Add all/);

  await expectStoredEntries(page, [
    ['Boiled egg', 155],
    ['Chicken breast', 226],
  ]);
  expect(await getActionCount()).toBe(3);
});

test('two foods logged before take 3 actions', async ({ page }) => {
  await logFoodAndReturn(page, '2 poached eggs', 'Poached egg');
  await logFoodAndReturn(page, '137g chicken breast', 'Chicken breast');
  const getActionCount = await startCountingActions(page);

  await tapButton(page, 'Add food');
  await tapButton(page, 'Add Poached egg');
  await tapButton(page, 'Add Chicken breast');

  await expectStoredEntries(page, [
    ['Poached egg', 143],
    ['Chicken breast', 226],
    ['Poached egg', 143],
    ['Chicken breast', 226],
  ]);
  expect(await getActionCount()).toBe(3);
});

test('one usual food takes 2 actions, also after a relaunch', async ({ page }) => {
  await logFoodAndReturn(page, '2 poached eggs', 'Poached egg');
  await page.reload();
  const getActionCount = await startCountingActions(page);

  await tapButton(page, 'Add food');
  await tapButton(page, 'Add Poached egg');

  await expectStoredEntries(page, [
    ['Poached egg', 143],
    ['Poached egg', 143],
  ]);
  expect(await getActionCount()).toBe(2);
});

test('quick-add calories take 3 actions', async ({ page }) => {
  const getActionCount = await startCountingActions(page);

  await tapButton(page, 'Add food');
  await typeQuery(page, '350');
  await tapButton(page, 'Add 350 kcal');

  await expectStoredEntries(page, [['Quick add', 350]]);
  expect(await getActionCount()).toBe(3);
});
