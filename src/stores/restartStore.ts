import { create } from 'zustand';
import { resetStores } from './createStore';

/** `restartCount` is the React key of the app's providers, so `resetStores` leaves it. */
export const useRestartStore = create(() => ({ restartCount: 0 }));

/** Discards every store, cached query and mounted screen, after the records were replaced. */
export function restartApp(): void {
  resetStores();
  useRestartStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}
