import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const RENDER_DELAY_MS = 350;

/** Runs in the page. A browser ignores `maxFontSizeMultiplier`, so this reads it from React. */
function applyLargeText() {
  const SYSTEM_FONT_SCALE = 2;

  function getFontScale(element: HTMLElement) {
    const [, elementFiber] = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )!;
    for (let fiber = elementFiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(SYSTEM_FONT_SCALE, maxFontSizeMultiplier);
    }
    return SYSTEM_FONT_SCALE;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    '#root :is([dir="auto"], span, input):not([data-is-scaled])',
  );
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const fontScale = getFontScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    element.dataset.isScaled = 'true';
  }
}

/** Runs in the page, after `axe.source` has defined the global `axe`. */
async function listSeriousViolations() {
  const { violations } = await (globalThis as unknown as { axe: typeof axe }).axe.run(
    { exclude: ['[aria-hidden="true"]'] },
    { resultTypes: ['violations'], elementRef: true },
  );
  // axe-core compares a label with the visible text only, which is partial at the screen's edge.
  const isClippedLabel = (ruleId: string, { element }: axe.NodeResult) =>
    ruleId === 'label-content-name-mismatch' &&
    element!.getBoundingClientRect().bottom > innerHeight;
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.filter((node) => !isClippedLabel(id, node)).map((node) => `${id}: ${node.html}`),
    );
}

async function listAccessibilityViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(listSeriousViolations);
}

/** Writes `screenshots/<project>/<name>.png`, and checks the visible screen with axe-core. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (projectName === 'large-text') {
    await page.evaluate(applyLargeText);
    await page.waitForTimeout(RENDER_DELAY_MS);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`) });
  if (projectName.endsWith('-390')) {
    expect.soft(await listAccessibilityViolations(page), `axe-core on ${name}`).toEqual([]);
  }
}

/** Scrolls every vertical list to its end. */
export function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('#root div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}
