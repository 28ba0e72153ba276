import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 1000;

function subscribeToTimer(checkValue: () => void): () => void {
  const intervalId = setInterval(checkValue, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Calls `readValue` every second, and renders again when its result changes. */
export function usePolledValue<Value extends string>(readValue: () => Value): Value {
  return useSyncExternalStore(subscribeToTimer, readValue);
}
