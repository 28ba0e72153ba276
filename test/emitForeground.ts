import { act } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';
import { flushUpdates } from './renderApp';

/** Simulates the app's return from the background. */
export async function emitForeground({ operatingSystem }: Pick<TestServices, 'operatingSystem'>) {
  act(() => operatingSystem.emitForeground());
  await flushUpdates();
}
