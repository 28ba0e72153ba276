import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `onForeground` whenever the app returns from the background. */
export function useForegroundEffect(onForeground: () => void): void {
  const { operatingSystem } = useServices();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () => operatingSystem.subscribeToForeground(() => handleForeground()),
    [operatingSystem],
  );
}
