import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light-390' },
    { name: 'dark-390', use: { colorScheme: 'dark' } },
    { name: 'light-320', use: { viewport: SMALL_VIEWPORT } },
    { name: 'dark-320', use: { viewport: SMALL_VIEWPORT, colorScheme: 'dark' } },
    { name: 'large-text' },
  ],
});
