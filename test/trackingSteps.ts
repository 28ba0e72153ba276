import { screen } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';
import { advanceTimers, flushUpdates, pressButton, pressControl, renderApp } from './renderApp';
import { travelEast } from './trackingServices';

/** Launches the app and taps Start walk. */
export async function startWalk(services: TestServices) {
  await renderApp(services);
  await pressControl('tab', 'Activity');
  await pressButton('Start walk');
  return services;
}

/** Lets the live screen read the database again. */
export async function advanceToNextPoll() {
  await advanceTimers(1000);
  await flushUpdates();
}

/** As `travelEast`, and then updates the screen. The default is 500 m in 6 minutes. */
export async function walkEast(...parameters: Parameters<typeof travelEast>) {
  await travelEast(...parameters);
  await advanceToNextPoll();
}

export async function relaunchAfterKill(services: TestServices, downtimeMs: number) {
  screen.unmount();
  services.locationTracker.restartProcess(downtimeMs);
  await renderApp(services);
  await flushUpdates();
}
