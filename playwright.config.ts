import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

const STATIC_PREVIEW_PORT = 8090;
const STATIC_PREVIEW_URL = `http://localhost:${STATIC_PREVIEW_PORT}`;

/** Set PREVIEW_URL to use a running `npm run dev` instead of building the static preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? STATIC_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && npx expo serve dev/dist --port ${STATIC_PREVIEW_PORT}`,
        cwd: __dirname,
        url: STATIC_PREVIEW_URL,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
