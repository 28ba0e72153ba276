import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import type { ScenarioName } from '../dev/scenarios/scenarios';

/** A Friday afternoon, in the browser's time zone. */
const DEFAULT_START_TIME = '2027-01-08T14:20';
const DRAG_STEP_COUNT = 10;
/** Ends a drag without a fling, after which Chromium would suppress the click of the next tap. */
const DRAG_HOLD_MS = 150;

/** Every test also fails on a page error, a console error, or a request to another origin. */
export const test = baseTest.extend<{ pageMonitor: void }>({
  pageMonitor: [
    async ({ page, context, baseURL }, runTest) => {
      const violations: string[] = [];
      page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
      page.on('console', (message) => {
        if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`Request: ${url}`);
      });
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

/** Replaces the stored data with `scenario`, and starts the app's clock at `time`. */
export async function openScenario(page: Page, scenario: ScenarioName, time = DEFAULT_START_TIME) {
  await page.goto(`/?${new URLSearchParams({ scenario, time })}`);
  await page.getByRole('button').first().waitFor({ timeout: 0 });
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function tapRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Touches the center of `target` and moves by `offset`. Returns the function that lifts the touch. */
export async function startTouchDrag(target: Locator, offset: { x: number; y: number }) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const x = box.x + box.width / 2 + (offset.x * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height / 2 + (offset.y * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  return async () => {
    await target.page().waitForTimeout(DRAG_HOLD_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

export async function swipeLeft(target: Locator) {
  const endTouch = await startTouchDrag(target, { x: -130, y: 0 });
  await endTouch();
}
