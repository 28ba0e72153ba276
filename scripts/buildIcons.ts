import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLORS_BY_SCHEME } from '../src/theme/colors';
import { LOGO } from '../src/theme/logo';
import { getLaunchOptions } from './chromium';

interface IconSpecification {
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  grainColor: string;
  stemColor: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const { light, dark } = COLORS_BY_SCHEME;
const ON_DARK = { grainColor: dark.onSurface, stemColor: dark.calories };
const ON_LIGHT = { grainColor: light.onSurface, stemColor: light.calories };
const MONOCHROME = { grainColor: '#FFFFFF', stemColor: '#FFFFFF' };

const ICONS: Record<string, IconSpecification> = {
  icon: { sizePx: 1024, logoScale: 0.7, ...ON_DARK, backgroundColor: light.primary },
  // Android's launcher masks keep only the central 61 % of an adaptive icon.
  'adaptive-foreground': { sizePx: 1024, logoScale: 0.48, ...ON_DARK },
  'adaptive-monochrome': { sizePx: 1024, logoScale: 0.48, ...MONOCHROME },
  'splash-light': { sizePx: 1024, logoScale: 0.8, ...ON_LIGHT },
  'splash-dark': { sizePx: 1024, logoScale: 0.8, ...ON_DARK },
  notification: { sizePx: 96, logoScale: 0.95, ...MONOCHROME },
};

function createIconHtml(icon: IconSpecification): string {
  const margin = (100 / icon.logoScale - 100) / 2;
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const { cx, cy, r } = LOGO.routeStart;
  const grains = LOGO.grainTransforms.map(
    (transform) => `<path d="${LOGO.grainPath}" transform="${transform}" />`,
  );
  return `<body style="margin: 0; background: ${icon.backgroundColor ?? 'transparent'}">
    <svg viewBox="${viewBox}" style="display: block">
      <g fill="none" stroke="${icon.stemColor}" stroke-width="${LOGO.stemWidth}" stroke-linecap="round">
        <path d="${LOGO.stemPath}" /><circle cx="${cx}" cy="${cy}" r="${r}" />
      </g>
      <g fill="${icon.grainColor}">${grains.join('')}</g>
    </svg>
  </body>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void buildIcons();
