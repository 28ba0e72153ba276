import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${COMMAND_NAMES.join(', ')}`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Hinting is off because phones do not hint text.
  return {
    executablePath: findChromiumPath(),
    args: ['--font-render-hinting=none', '--disable-gpu'],
  };
}
