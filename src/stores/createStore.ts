import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that `resetStores` returns to `initialState`. */
export function createStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
