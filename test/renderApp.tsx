import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import type { Services } from '../src/services/services';
import { resetStores } from '../src/stores/createStore';
import { seedProfile } from './createStorageServices';
import { createTestServices } from './createTestServices';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
/** One round delivers one level of dependent queries. */
const FLUSH_ROUND_COUNT = 5;
const FLUSH_ROUND_MS = 20;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  jest.useRealTimers();
});

/** Advances the fake timers. `services.clock` is independent of them. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending database calls, query notifications and renders. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await advanceTimers(FLUSH_ROUND_MS);
}

/** Launches the whole app. To simulate a relaunch, call `screen.unmount()` and then this again. */
export async function renderApp<AppServices extends Services>(services: AppServices) {
  resetStores();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await flushUpdates();
  return services;
}

/** Launches the app on Today, with the profile of `seedProfile` and nothing logged. */
export async function renderOnboardedApp(answers: Partial<OnboardingAnswers> = {}) {
  return renderApp(await seedProfile(createTestServices(), answers));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
