import { createStore } from './createStore';

export interface Toast {
  message: string;
  onUndo?: () => unknown;
}

export const useToastStore = createStore<{ toast: Toast | null }>({ toast: null });

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
