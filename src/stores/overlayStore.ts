import type { ReactNode } from 'react';
import { createStore } from './createStore';

/** Open sheets and dialogs by id. Insertion order is stacking order. */
export const useOverlayStore = createStore<{ overlays: ReadonlyMap<string, ReactNode> }>({
  overlays: new Map(),
});

export function setOverlay(id: string, content: ReactNode): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, content) }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
  }));
}
